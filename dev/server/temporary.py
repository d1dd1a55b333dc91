"""Runs the API and the worker on loopback for tests, with a database that is dropped on exit."""

import argparse
from pathlib import Path

from dev.server.configuration import (
    build_environment,
    create_temporary_settings,
    open_migrated_app,
)
from dev.server.processes import (
    exit_on_termination_signal,
    run_api,
    run_worker,
    wait_for_child_failure,
)
from dev.server.seed import seed_accounts, seed_posts


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=0, help="default: a free port")
    parser.add_argument(
        "--code-directory",
        type=Path,
        required=True,
        help="receives each sign-in code in a file named after its address",
    )
    parser.add_argument("--cors-origin", action="append", default=[])
    parser.add_argument("--sample-posts", action="store_true")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    exit_on_termination_signal()
    with create_temporary_settings() as settings:
        settings.cors_origins = arguments.cors_origin
        with open_migrated_app(settings):
            account_id_by_email = seed_accounts()
            if arguments.sample_posts:
                seed_posts(account_id_by_email)

        environment = build_environment(settings)
        environment["CODE_DIRECTORY"] = str(arguments.code_directory.absolute())
        with run_worker(environment), run_api(environment, port=arguments.port) as api:
            print(f"Listening at {api.url}", flush=True)
            wait_for_child_failure()


if __name__ == "__main__":
    main()
