"""Keyset pagination. A cursor is the sort key of the last row of the previous page."""

from collections.abc import Mapping
from typing import Any, TypedDict

from sqlalchemy import BigInteger, Integer, Select, SQLColumnExpression, bindparam, select

from wareboard.extensions import db
from wareboard.schemas.base import PageQuery

AnySelect = Select[*tuple[Any, ...]]

MAX_BIGINT = 2**63 - 1
# The default values select the first page.
ASCENDING_CURSOR = bindparam("cursor", 0, BigInteger)
DESCENDING_CURSOR = bindparam("cursor", MAX_BIGINT, BigInteger)
# PostgreSQL plans a prepared statement again on every execution if its LIMIT is a parameter.
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)


class RowPage(TypedDict):
    items: list[dict[str, Any]]
    next_cursor: str | None


def paginate_descending(statement: AnySelect, sort_key: SQLColumnExpression[int]) -> AnySelect:
    # A subquery hides the value from the planner, which then reuses one plan for every cursor.
    cursor = select(DESCENDING_CURSOR).scalar_subquery()
    return (
        statement.add_columns(sort_key.label("sort_key"))
        .where(sort_key < cursor)
        .order_by(sort_key.desc())
        .limit(ROW_LIMIT)
    )


def paginate_ascending(statement: AnySelect, sort_key: SQLColumnExpression[int]) -> AnySelect:
    return (
        statement.add_columns(sort_key.label("sort_key"))
        .where(sort_key > ASCENDING_CURSOR)
        .order_by(sort_key)
        .limit(ROW_LIMIT)
    )


def fetch_page(statement: AnySelect, query: PageQuery, parameters: Mapping[str, object]) -> RowPage:
    """Executes a `statement` built by `paginate_descending` or `paginate_ascending`."""
    # One extra row shows whether another page exists.
    page_parameters = {**parameters, "row_limit": query.limit + 1}
    if query.cursor:
        page_parameters["cursor"] = int(query.cursor)
    result = db.session.connection().execute(statement, page_parameters)
    column_names = list(result.keys())
    rows = result.all()
    items = [dict(zip(column_names, row, strict=True)) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    return {"items": items, "next_cursor": str(items[-1]["sort_key"]) if has_next_page else None}
