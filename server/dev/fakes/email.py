from puddlehop.adapters.email import Email, EmailDeliveryError


class FakeEmailSender:
    """Keeps each email in `sent_emails`, and prints its subject, which holds a sign-in code."""

    def __init__(self) -> None:
        self.sent_emails: list[Email] = []
        self.is_failing = False

    async def send(self, email: Email) -> None:
        if self.is_failing:
            raise EmailDeliveryError("FakeEmailSender.is_failing is set")
        self.sent_emails.append(email)
        print(f"Email to {email.to}: {email.subject}", flush=True)

    def reset(self) -> None:
        self.sent_emails.clear()
        self.is_failing = False
