"""Full-text search. Tokenizing here makes results independent of the database's locale."""

import re
import unicodedata

from sqlalchemy import ARRAY, ColumnElement, Text, cast, func

from wareboard.schemas.posts import NewPost

# Kana and Han text has no spaces between words, so each of its characters is a token.
UNSPACED_SCRIPTS = r"\u3040-\u30ff\u3400-\u9fff"
TOKEN_PATTERN = re.compile(rf"\d{{1,40}}½?|[^\W\d_{UNSPACED_SCRIPTS}]{{1,40}}|[^\W_]")
APOSTROPHES = "'\N{RIGHT SINGLE QUOTATION MARK}"


def tokenize_text(text: str) -> list[str]:
    """Splits `text` into words and numbers, ignoring case, accents and apostrophes."""
    folded_text = "".join(
        character
        for character in unicodedata.normalize("NFD", text.casefold())
        if not unicodedata.category(character).startswith("M") and character not in APOSTROPHES
    )
    return TOKEN_PATTERN.findall(folded_text)


def tokenize_post(post: NewPost) -> list[str]:
    texts: list[str | None] = [post.piece_title, post.caption]
    if process := post.process:
        texts += [process.clay_body, process.cone and f"cone {process.cone}", process.atmosphere]
        for layer in process.layers:
            texts += [layer.material, layer.type, layer.method, layer.location]
    return tokenize_text(" ".join(text for text in texts if text))


def build_search_vector(post: NewPost) -> ColumnElement[str]:
    return func.array_to_tsvector(cast(tokenize_post(post), ARRAY(Text)))


def build_search_query(search: str) -> str:
    """Returns a tsquery. Words match as prefixes; numbers match exactly, as cone 1 is not 10."""
    return " & ".join(
        f"'{token}'" if token[0].isdigit() else f"'{token}':*"
        for token in sorted(set(tokenize_text(search)))
    )
