import pytest

from parapet.transcription.text import format_sentence


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("open for six feet", "Open for 6 feet."),
        ("thirty two squares", "32 squares."),
        ("fourteen hail hits", "14 hail hits."),
        ("two drains and no one on site", "Two drains and no one on site."),
        ("four by eight feet", "4 by 8 feet."),
        ("two four inch pipes", "Two 4 inch pipes."),
        ("a hundred feet", "100 feet."),
        ("two hundred and fifty feet", "250 feet."),
        ("two hundred and rising", "200 and rising."),
        ("twelve hundred square feet", "1,200 square feet."),
        ("three thousand five hundred twenty one", "3,521."),
        ("two point six inch polyiso", "2.6 inch polyiso."),
        ("zero point seven five inches", "0.75 inches."),
        ("one and a half inches", "1.5 inches."),
        ("at one point it leaked", "At one point it leaked."),
        ("stopped at two thirty", "Stopped at 2:30."),
        ("from two twenty foot sheets", "From two 20 foot sheets."),
        ("drain four", "Drain 4."),
        ("between one hundred and two hundred feet", "Between 100 and 200 feet."),
        ("between two thousand and three thousand", "Between 2,000 and 3,000."),
        ("two hundred and fifty thousand", "250,000."),
        ("one fifty square feet", "150 square feet."),
        ("drain two twenty feet east", "Drain 2 20 feet east."),
        ("about point five inches", "About 0.5 inches."),
        ("low point five feet away", "Low point 5 feet away."),
        ("installed in two thousand nineteen", "Installed in 2019."),
        ("leaking since twenty twenty four", "Leaking since 2024."),
        ("ponding in two thousand square feet", "Ponding in 2,000 square feet."),
    ],
)
def test_numbers_are_written_as_a_roofer_would(spoken, expected):
    assert format_sentence(spoken.split()) == expected


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("tpo over epdm", "TPO over EPDM."),
        ("east of rtu three", "East of RTU-3."),
        ("the rtu twelve feet away", "The RTU 12 feet away."),
        ("section a and area b", "Section A and area B."),
        ("in this area a patch failed", "In this area a patch failed."),
        ("on monday i'll weld the t joint", "On Monday I'll weld the T-joint."),
    ],
)
def test_names_are_capitalised(spoken, expected):
    assert format_sentence(spoken.split()) == expected
