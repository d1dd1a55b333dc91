"""Pages of posts. Statements are cached, because building one costs more than executing it."""

from collections.abc import Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import TSQUERY

from wareboard.models import Post, Save, Stage
from wareboard.posts.search import build_search_query
from wareboard.queries.pagination import (
    DESCENDING_CURSOR,
    AnySelect,
    RowPage,
    fetch_page,
    paginate_descending,
)
from wareboard.queries.projections import SELECT_POSTS
from wareboard.schemas.posts import PostQuery, StageFilter
from wareboard.visibility import IS_POST_VISIBLE, VIEWER_ID

SEARCH_SCAN_POST_COUNT = 2000
# Rendered as an escaped literal, because the best plan depends on how common the words are.
SEARCH_QUERY = cast(bindparam("search_query", type_=Text, literal_execute=True), TSQUERY)
MATCHES_SEARCH = Post.search_vector.bool_op("@@")(SEARCH_QUERY)


def fetch_feed_page(query: PostQuery, viewer_id: UUID) -> RowPage:
    search_query = build_search_query(query.search or "")
    if query.search and not search_query:
        return {"items": [], "next_cursor": None}
    parameters = {
        "viewer_id": viewer_id,
        "author_id": query.author_id,
        "search_query": search_query,
    }
    if search_query and not query.saved and query.author_id is None:
        return search_all_posts(query, parameters)
    statement = build_feed_statement(
        query.stage,
        saved=query.saved,
        has_author=query.author_id is not None,
        has_search=bool(search_query),
    )
    return fetch_page(statement, query, parameters)


def search_all_posts(query: PostQuery, parameters: Mapping[str, object]) -> RowPage:
    """Scans the next posts in order, and uses the search index if they do not fill the page.

    Left to choose, PostgreSQL scans the whole table for common words that rarely occur together.
    """
    page = fetch_page(build_scan_search_statement(query.stage), query, parameters)
    if page["next_cursor"] is not None:
        return page
    return fetch_page(build_index_search_statement(query.stage), query, parameters)


def build_stage_condition(stage: StageFilter | None) -> ColumnElement[bool]:
    if stage == "in_progress":
        return Post.stage < Stage.FINISHED
    return true() if stage is None else Post.stage == stage


@cache
def build_feed_statement(
    stage: StageFilter | None,
    *,
    saved: bool = False,
    has_author: bool = False,
    has_search: bool = False,
) -> AnySelect:
    statement = SELECT_POSTS.where(IS_POST_VISIBLE, build_stage_condition(stage))
    if has_author:
        statement = statement.where(Post.author_id == bindparam("author_id"))
    if has_search:
        # IS TRUE keeps the search index out of the plan: the other conditions select fewer rows.
        statement = statement.where(MATCHES_SEARCH.is_(true()))
    if saved:
        statement = statement.join_from(Post, Save).where(Save.account_id == VIEWER_ID)
    return paginate_descending(statement, Save.sequence_number if saved else Post.sequence_number)


@cache
def build_scan_search_statement(stage: StageFilter | None) -> AnySelect:
    newest_number = select(func.max(Post.sequence_number)).correlate(None).scalar_subquery()
    return build_feed_statement(stage, has_search=True).where(
        Post.sequence_number > func.least(DESCENDING_CURSOR, newest_number) - SEARCH_SCAN_POST_COUNT
    )


@cache
def build_index_search_statement(stage: StageFilter | None) -> AnySelect:
    matches = select(Post.sequence_number).where(MATCHES_SEARCH, build_stage_condition(stage))
    # Unlike IN, ARRAY() is planned separately from the outer ORDER BY and LIMIT.
    matching_numbers = func.array(matches.correlate(None).scalar_subquery())
    return build_feed_statement(None).where(Post.sequence_number == any_(matching_numbers))
