import json

import pytest
import schemathesis
from hypothesis import HealthCheck, seed
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.server.configuration import UNLIMITED_RATES
from dev.server.write_openapi import OUTPUT_PATH

schema = schemathesis.openapi.from_path(OUTPUT_PATH, config=schemathesis.Config(seed=1))


@pytest.fixture(autouse=True)
def unlimited_rates(settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limits", UNLIMITED_RATES)


def test_openapi_file_matches_the_app(app):
    assert json.loads(OUTPUT_PATH.read_text()) == app.spec, "run `npm run api:generate`"


@schema.parametrize()
@seed(1)
@hypothesis_settings(
    max_examples=15, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_a_documented_response(case, app, moderator, path_parameters):
    # Generated ids would all end in 404 before reaching the route's logic.
    case.path_parameters = {name: path_parameters[name] for name in case.path_parameters}

    response = case.call(app=app, headers={"Authorization": f"Bearer {moderator.token}"})

    case.validate_response(
        response, checks=[not_a_server_error, content_type_conformance, response_schema_conformance]
    )
