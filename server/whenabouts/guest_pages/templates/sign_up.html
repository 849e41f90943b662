{% extends "base.html" %}
{% import "parts.html" as parts %}

{% block title %}Get the app{% endblock %}

{% block content %}
<section class="hero centered">
  <span class="circle badge">{{ parts.icon("calendar") }}</span>
  <h1>Find a time that works for everyone</h1>
  <p>Free, with no ads and nothing to buy.</p>
</section>
<div class="card">
  {{ parts.row("message", "success", "Plan with one text", "“Dinner with Sam and Lee this week, 2 hours” is all it takes.") }}
  {{ parts.row("calendar", "primary", "Your calendar answers for you", "We keep only when you’re busy, never what you’re doing.") }}
  {{ parts.row("users", "accent", "Friends don’t need the app", "They reply by text, Slack or Discord, or with a link.") }}
</div>
{% if app_store_url %}
<a class="button" href="{{ app_store_url }}">Download on the App Store</a>
{% endif %}
{% if play_store_url %}
<a class="button" href="{{ play_store_url }}">Get it on Google Play</a>
{% endif %}
<a class="button{{ ' primary' if app_store_url or play_store_url }}" href="whenabouts://">Open the app</a>
<p class="promotion">Sign in with the number that we texted, or connect your Slack or Discord, and your plans will be waiting.</p>
{% endblock %}
