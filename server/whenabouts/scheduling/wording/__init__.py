"""Everything that scheduling says to people: messages, notifications and times in words."""
