"""Normalization of Arabic text and digits as users type them."""

import re
import unicodedata

DIGIT_TRANSLATION = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)
# Persian keyboards produce the last two letters in place of the Arabic yeh and kaf.
LETTER_TRANSLATION = str.maketrans("أإآٱةىیک", "ااااهييك")
DIRECTION_MARK_PATTERN = re.compile("[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
DIACRITIC_AND_TATWEEL_PATTERN = re.compile("[\u0640\u064b-\u065f\u0670]")
COMPOUND_NAME_PREFIXES = {"عبد", "أبو", "ابو", "أم", "ام"}


def remove_direction_marks(text: str) -> str:
    """Remove the invisible characters that a paste from a right-to-left page carries."""
    return DIRECTION_MARK_PATTERN.sub("", text)


def normalize_digits(text: str) -> str:
    """Return `text` with Latin digits and without direction marks."""
    return remove_direction_marks(text).translate(DIGIT_TRANSLATION)


def normalize_search_text(text: str) -> str:
    """Return one form for all spellings of `text`, for both stored values and queries."""
    composed_text = unicodedata.normalize("NFKC", normalize_digits(text))
    letters = DIACRITIC_AND_TATWEEL_PATTERN.sub("", composed_text).translate(LETTER_TRANSLATION)
    return " ".join(letters.casefold().split())


def extract_first_name(full_name: str) -> str:
    """Return the first word of `full_name`, or the first two for a compound name."""
    words = full_name.split()
    return " ".join(words[: 2 if words and words[0] in COMPOUND_NAME_PREFIXES else 1])
