{% extends "request.html" %}
{% import "parts.html" as parts %}

{% block state %}
{% call parts.status_card("users", "primary", "No time chosen yet") %}
<p>See who has replied and choose a time in the app, or message us STATUS.</p>
{% endcall %}
{% endblock %}
