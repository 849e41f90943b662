{% extends "request.html" %}
{% import "parts.html" as parts %}
{% import "forms.html" as forms with context %}

{% block state %}
{% call parts.status_card("clock", "warning", "No times on offer right now") %}
<p>The earlier times have passed or no longer work. We’ll message you if {{ view.organizer.name }} suggests new ones.</p>
{% endcall %}
{{ forms.decline_form("I can’t come at all", "Decline the invitation") }}
{% endblock %}
