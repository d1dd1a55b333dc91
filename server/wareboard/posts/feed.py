from functools import cache
from typing import Literal
from uuid import UUID

from sqlalchemy import Text, bindparam, cast
from sqlalchemy.dialects.postgresql import TSQUERY

from wareboard.models import Post, Save, Stage
from wareboard.posts.search import build_search_query
from wareboard.queries.pagination import AnySelect, fetch_page, paginate_descending
from wareboard.queries.projections import SELECT_POSTS
from wareboard.schemas.posts import PostPage, PostQuery
from wareboard.visibility import IS_POST_VISIBLE, VIEWER_ID

# Rendered as an escaped literal, because the best plan depends on how common the words are.
SEARCH_QUERY = cast(bindparam("search_query", type_=Text, literal_execute=True), TSQUERY)


@cache
def build_feed_statement(
    *, stage: Stage | Literal["in_progress"] | None, saved: bool, has_author: bool, has_search: bool
) -> AnySelect:
    """Cached per combination of filters: building a statement costs more than executing it."""
    statement = SELECT_POSTS.where(IS_POST_VISIBLE)
    if stage == "in_progress":
        statement = statement.where(Post.stage != Stage.FINISHED)
    elif stage is not None:
        statement = statement.where(Post.stage == stage)
    if has_author:
        statement = statement.where(Post.author_id == bindparam("author_id"))
    if has_search:
        statement = statement.where(Post.search_vector.bool_op("@@")(SEARCH_QUERY))
    if saved:
        statement = statement.join_from(Post, Save).where(Save.account_id == VIEWER_ID)
    return paginate_descending(statement, Save.sequence_number if saved else Post.sequence_number)


def fetch_feed_page(query: PostQuery, viewer_id: UUID) -> PostPage:
    search_query = build_search_query(query.search or "")
    if query.search and not search_query:
        return PostPage(items=[], next_cursor=None)
    statement = build_feed_statement(
        stage=query.stage,
        saved=query.saved,
        has_author=query.author_id is not None,
        has_search=bool(search_query),
    )
    parameters = {
        "viewer_id": viewer_id,
        "author_id": query.author_id,
        "search_query": search_query,
    }
    return PostPage.model_validate(fetch_page(statement, query, parameters))
