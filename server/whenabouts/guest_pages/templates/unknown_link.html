{% extends "base.html" %}
{% import "parts.html" as parts %}

{% block title %}Link not found{% endblock %}

{% block content %}
{% call parts.status_card("link", "neutral", "This link doesn’t work", heading_tag="h1") %}
<p>It may have been cut short, or the plan may have changed. Open the link in your latest message, or ask the person who invited you.</p>
{% endcall %}
<p class="promotion">Planning something yourself?<a href="/get">Get Whenabouts free</a></p>
{% endblock %}
