"""Word lists that several parts of the grammar share."""


def create_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


def index_words(groups: str, *, start: int) -> dict[str, int]:
    """Map each word to the index of its group. "/" separates the spellings within a group."""
    return {
        word: number
        for number, group in enumerate(groups.split(), start)
        for word in group.split("/")
    }


WEEKDAYS = index_words(
    "monday/mon tuesday/tue/tues wednesday/wed/weds/wensday thursday/thu/thur/thurs"
    " friday/fri saturday/sat sunday/sun",
    start=0,
)
PLURAL_WEEKDAYS = index_words(
    "mondays tuesdays wednesdays thursdays fridays saturdays sundays", start=0
)
MONTHS = index_words(
    "january/jan february/feb march/mar april/apr may june/jun july/jul august/aug"
    " september/sep/sept october/oct november/nov december/dec",
    start=1,
)
CALENDAR_WORDS = (
    create_word_set(
        "today tonight tomorrow yesterday next week weeks weekend weekends weekday weekdays"
        " month months year days fortnight ago easter thanksgiving"
    )
    | WEEKDAYS.keys()
    | PLURAL_WEEKDAYS.keys()
)
DATE_MODIFIERS = create_word_set(
    "after before from starting since until past following previous early earlier late later"
    " mid middle end beginning start first second third fourth last next week but around half"
)
NEGATION_WORDS = create_word_set(
    "not no never can't don't doesn't won't isn't aren't couldn't wouldn't except excluding"
    " without unless busy away unavailable unable avoid skip besides instead bad booked"
)
COURTESY_WORDS = create_word_set("hi hey hello yo ok okay please thanks thank cheers lol sorry")
ACTIVITY_WORDS = create_word_set(
    "breakfast brunch lunch dinner supper drinks coffee call meeting sync hike walk movie"
)

# Words that are never part of a name, and never the noun that a date word describes.
FUNCTION_WORDS = (
    create_word_set(
        "with and or but plus also for at on in to by from of about around re regarding over"
        " this that it is are was be if when then after before between during until through"
        " within starting sometime someday anytime whenever any some every each all either both"
        " maybe ideally preferably probably possibly perhaps hopefully asap soon later early"
        " earlier late last again only just too works work would could should can like roughly"
        " approx approximately i i'm i'd we we're us you let's because since via tho though"
        " coming upcoming following end free available good fine great enough sure yes yeah"
    )
    | NEGATION_WORDS
    | COURTESY_WORDS
)
