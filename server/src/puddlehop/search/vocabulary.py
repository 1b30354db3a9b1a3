"""Turns search text into terms: normalized, inflected, completed and corrected."""

from dataclasses import dataclass

from rapidfuzz.distance import OSA
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

MAX_LISTED_WORD_COUNT = 32
MAX_CORRECTED_WORD_COUNT = 3
MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 8

# In both statements, `(SELECT :parameter)` hides a value from the planner, which then reuses one
# plan: planning takes longer than running them.
# chr(1114111) is the last code point, so the range holds the words that start with the token.
TERMS_QUERY = text("""
    WITH tokens AS (
        SELECT token, ordinal, ordinal = max(ordinal) OVER () AS is_last,
            get_search_stem(token) AS stem
        FROM unnest((SELECT split_search_words(:text))) WITH ORDINALITY AS tokens (token, ordinal)
    )
    SELECT token, stem IS NULL AS is_stop_word, matches.*,
        (SELECT reltuples FROM pg_class WHERE oid = 'search_entries'::regclass) AS total_count
    FROM tokens, LATERAL (
        SELECT coalesce(array_agg(word), '{}') AS words,
            coalesce(sum(title_count), 0)::float AS title_count,
            coalesce(sum(entry_count), 0)::float AS entry_count
        FROM (
            SELECT word, sum(title_count) AS title_count, sum(entry_count) AS entry_count
            FROM search_words
            WHERE stem = tokens.stem
                OR word BETWEEN token AND token || CASE WHEN is_last THEN chr(1114111) ELSE '' END
            GROUP BY word
            HAVING sum(entry_count) > 0
            ORDER BY starts_with(word, token), sum(entry_count) DESC
            LIMIT (SELECT CAST(:max_word_count AS int))
        ) AS frequent_words
    ) AS matches
    ORDER BY ordinal
""")
# One typo leaves either the first two letters or everything after the third letter unchanged.
CANDIDATES_QUERY = text("""
    SELECT word, sum(entry_count) AS entry_count
    FROM search_words
    WHERE length(word) BETWEEN :min_length AND :max_length
        AND (word BETWEEN (SELECT :head) AND (SELECT :head || chr(1114111))
            OR reverse(word)
                BETWEEN (SELECT :reversed_tail) AND (SELECT :reversed_tail || chr(1114111)))
    GROUP BY word
    HAVING sum(entry_count) > 0
""")


@dataclass(frozen=True)
class Term:
    """One word of the search text, with the indexed words that satisfy it."""

    token: str
    is_stop_word: bool
    words: list[str]
    # The estimated fractions of all entries that have one of `words`, in the title and anywhere.
    title_frequency: float
    frequency: float

    @property
    def is_open_prefix(self) -> bool:
        """Whether the token has more completions than `words` lists."""
        return len(self.words) >= MAX_LISTED_WORD_COUNT


@dataclass(frozen=True)
class ParsedText:
    terms: list[Term]
    corrected_query: str | None = None

    @property
    def can_match(self) -> bool:
        return bool(self.terms) and all(term.words for term in self.terms)


async def parse_search_text(database: AsyncSession, search_text: str) -> ParsedText:
    all_terms = await load_terms(database, search_text)
    terms = drop_stop_words(all_terms)
    unknown_tokens = {term.token for term in terms if not term.words}
    if not 0 < len(unknown_tokens) <= MAX_CORRECTED_WORD_COUNT:
        return ParsedText(terms)

    corrections = {}
    for token in unknown_tokens:
        correction = await find_correction(database, token)
        if correction is None:
            return ParsedText(terms)
        corrections[token] = correction
    corrected_query = " ".join(corrections.get(term.token, term.token) for term in all_terms)
    return ParsedText(drop_stop_words(await load_terms(database, corrected_query)), corrected_query)


async def load_terms(database: AsyncSession, search_text: str) -> list[Term]:
    rows = await database.execute(
        TERMS_QUERY, {"text": search_text, "max_word_count": MAX_LISTED_WORD_COUNT}
    )
    terms = []
    for row in rows:
        # `total_count` is PostgreSQL's estimate, which is -1 before the first ANALYZE.
        total_count = max(row.total_count, row.entry_count, 1)
        terms.append(
            Term(
                token=row.token,
                is_stop_word=row.is_stop_word,
                words=row.words,
                title_frequency=row.title_count / total_count,
                frequency=row.entry_count / total_count,
            )
        )
    return terms


def drop_stop_words(terms: list[Term]) -> list[Term]:
    return [term for term in terms if not term.is_stop_word] or terms


async def find_correction(database: AsyncSession, token: str) -> str | None:
    """Return the indexed word with the fewest edits from `token`, then the most entries."""
    if len(token) < MIN_LENGTH_FOR_ONE_TYPO or not token.isalpha():
        return None
    max_edit_count = 1 if len(token) < MIN_LENGTH_FOR_TWO_TYPOS else 2
    rows = await database.execute(
        CANDIDATES_QUERY,
        {
            "min_length": len(token) - max_edit_count,
            "max_length": len(token) + max_edit_count,
            "head": token[:2],
            "reversed_tail": token[3:][::-1],
        },
    )
    candidates = [
        (edit_count, -entry_count, word)
        for word, entry_count in rows
        if (edit_count := OSA.distance(token, word)) <= max_edit_count
    ]
    return min(candidates)[-1] if candidates else None


def format_tsquery(terms: list[Term]) -> str:
    """Return the tsquery that requires every term. Words are alphanumeric, so need no escaping."""
    clauses = []
    for term in terms:
        alternatives = [f"'{word}'" for word in term.words]
        if term.is_open_prefix:
            inflections = [f"'{word}'" for word in term.words if not word.startswith(term.token)]
            alternatives = [f"'{term.token}':*", *inflections]
        clauses.append(f"({' | '.join(alternatives)})")
    return " & ".join(clauses)
