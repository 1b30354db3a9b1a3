from pydantic import ValidationError


class UnusableInputError(Exception):
    """The file or an option prevents the whole import."""


def describe_error(error: Exception) -> str:
    """Return one line that names each invalid field, its value and the cause."""
    if not isinstance(error, ValidationError):
        return str(error)
    problems = []
    for detail in error.errors():
        cause = detail["msg"].removeprefix("Value error, ")
        if not detail["loc"]:
            problems.append(cause)
        elif detail["type"] == "missing":
            problems.append(f"{detail['loc'][0]} is empty")
        else:
            problems.append(f"{detail['loc'][0]} {detail['input']!r:.60}: {cause}")
    return "; ".join(problems)
