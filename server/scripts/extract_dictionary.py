"""Extract the picture dictionary's names from Unicode CLDR.

Run `npm pack cldr-annotations-full@49.0.0` outside the repository, unpack the archive, and
pass its `package` directory:

    python scripts/extract_dictionary.py CLDR_DIRECTORY
"""

import argparse
import json
import shutil
import unicodedata
from pathlib import Path

DICTIONARY_DIRECTORY = Path(__file__).parents[1] / "src/pairakeet/lessons/dictionary"
EMOJI_PRESENTATION_SELECTOR = "\ufe0f"
# A regional locale lists only the names that differ from its parent, so the parent comes first.
CLDR_LOCALES_BY_TAG = {"nb": ["no"], "pt-BR": ["pt"], "pt-PT": ["pt", "pt-PT"], "zh-Hans": ["zh"]}
LANGUAGE_TAGS = """
    af ak am ar as az be bg bn bs ca cs cy da de el en es et eu fa fi fil fr ga gd gl gu
    ha he hi hr hu hy id ig is it ja jv ka kk km kn ko ky lb lo lt lv mi mk ml mn mr ms
    mt my nb ne nl om or pa pl ps pt-BR pt-PT qu ro ru rw sd si sk sl so sq sr sv sw ta
    te tg th ti tk tr ug uk ur uz vi wo xh yo yue zh-Hans zh-Hant zu
"""


def extract_names(annotations_path: Path, emoji_by_id: dict[str, str]) -> dict[str, str]:
    """Return one locale's name for each word id. Emoji without a name are omitted."""
    document = json.loads(annotations_path.read_text(encoding="utf-8"))
    annotations = document["annotations"]["annotations"]
    names = {}
    for word_id, emoji in emoji_by_id.items():
        annotation = annotations.get(emoji.removesuffix(EMOJI_PRESENTATION_SELECTOR), {})
        if "tts" in annotation:
            names[word_id] = unicodedata.normalize("NFC", annotation["tts"][0])
    return names


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cldr_directory", type=Path)
    cldr_directory: Path = parser.parse_args().cldr_directory

    word_sets = json.loads((DICTIONARY_DIRECTORY / "sets.json").read_text(encoding="utf-8"))
    emoji_by_id = {
        word_id: emoji for words in word_sets.values() for word_id, emoji in words.items()
    }
    for tag in LANGUAGE_TAGS.split():
        names: dict[str, str] = {}
        for locale in CLDR_LOCALES_BY_TAG.get(tag, [tag]):
            annotations_path = cldr_directory / "annotations" / locale / "annotations.json"
            names |= extract_names(annotations_path, emoji_by_id)
        output_path = DICTIONARY_DIRECTORY / "names" / f"{tag}.json"
        output_path.write_text(
            json.dumps(names, ensure_ascii=False, indent=2) + "\n", encoding="utf-8"
        )
        print(f"{tag}: {len(names)} of {len(emoji_by_id)} words")
    shutil.copyfile(cldr_directory / "LICENSE", DICTIONARY_DIRECTORY / "LICENSE")


if __name__ == "__main__":
    main()
