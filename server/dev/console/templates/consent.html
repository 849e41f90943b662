<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Connect {{ channel | title }}</title>
    <link rel="stylesheet" href="/dev/console/static/console.css" />
  </head>
  <body class="consent">
    <form action="{{ callback_path }}">
      <input type="hidden" name="state" value="{{ state }}" />
      <p class="label">Stand-in for {{ channel | title }}</p>
      <h1>Connect to Whenabouts</h1>
      <p class="muted">Choose who you are on {{ channel | title }}.</p>
      <div class="card">
        {% for person in people %}
        <button
          class="thread"
          name="code"
          value="{{ person.handle }}"
          aria-label="Continue as {{ person.display_name }}"
        >
          <span class="avatar {{ channel }}">{{ person.display_name[0] }}</span>
          <span class="thread-name">{{ person.display_name }}</span>
        </button>
        {% endfor %}
      </div>
      <button class="secondary" name="error" value="access_denied">Cancel</button>
    </form>
  </body>
</html>
