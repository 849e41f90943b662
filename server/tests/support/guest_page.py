"""Opens a personal link and submits its forms as a browser without JavaScript does."""

from html.parser import HTMLParser


class Document(HTMLParser):
    """A response's elements as (tag, attributes), and the text of its `main` element."""

    def __init__(self, response):
        super().__init__()
        self.response = response
        self.elements = []
        self._texts = []
        self._is_in_main = False
        self.feed(response.text)
        self.text = " ".join(" ".join(self._texts).split())

    def handle_starttag(self, tag, attributes):
        self.elements.append((tag, dict(attributes)))
        self._is_in_main |= tag == "main"

    def handle_endtag(self, tag):
        self._is_in_main &= tag != "main"

    def handle_data(self, data):
        if self._is_in_main:
            self._texts.append(data)

    def find_all(self, tag, **expected):
        return [
            attributes
            for element_tag, attributes in self.elements
            if element_tag == tag and expected.items() <= attributes.items()
        ]

    @property
    def checked_indexes(self):
        checkboxes = self.find_all("input", type="checkbox")
        return [index for index, checkbox in enumerate(checkboxes) if "checked" in checkbox]


class GuestPage:
    def __init__(self, client, run_tasks, token):
        self._client = client
        self._run_tasks = run_tasks
        self.path = f"/r/{token}"

    def open(self, suffix=""):
        return Document(self._client.get(self.path + suffix))

    def submit(self, action, *checked_indexes, document=None, **fields):
        """Press the button for `action` in `document`, or else in the page as it is now."""
        document = document or self.open()
        assert document.find_all("button", value=action), document.text
        checkboxes = document.find_all("input", type="checkbox")
        hidden_inputs = document.find_all("input", type="hidden")
        data = {
            **{item["name"]: item.get("value", "") for item in hidden_inputs},
            "slot_ids": [checkboxes[index]["value"] for index in checked_indexes],
            "action": action,
            **fields,
        }
        response = self._client.post(self.path, data=data)
        self._run_tasks()
        return Document(response)
