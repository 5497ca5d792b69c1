import sys

from pairakeet.logs import describe_exception


def test_a_logged_exception_has_its_causes_but_no_messages():
    private_text = "会いたい"
    try:
        try:
            raise ValueError(private_text)
        except ValueError as error:
            raise RuntimeError(private_text) from error
    except RuntimeError:
        descriptions = describe_exception(sys.exc_info())

    assert [each["type"] for each in descriptions] == ["RuntimeError", "ValueError"]
    assert private_text not in str(descriptions)
