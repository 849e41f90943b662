{% extends "request.html" %}
{% import "parts.html" as parts %}

{% block state %}
{% call parts.status_card("clock", "neutral", "The dates have passed") %}
<p>No time was chosen for this plan. If there’s a new one, you’ll get a new link.</p>
{% endcall %}
{% endblock %}
