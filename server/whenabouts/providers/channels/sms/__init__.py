"""SMS through a gateway that implements the Twilio Messages API."""
