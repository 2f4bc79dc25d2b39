<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#14263f">
  <title>{% block title %}{% endblock %} · {% block site_name %}Parapet{% endblock %}</title>
  <link rel="icon" href="{{ url_for('web.assets.static', filename='logo.svg') }}">
  <link rel="apple-touch-icon" href="{{ url_for('web.assets.static', filename='logo.png') }}">
  {% for name in ["theme.css", "components.css"] + layout_stylesheets %}
  <link rel="stylesheet" href="{{ url_for('web.static', filename=name) }}">
  {% endfor %}
  <script type="module" src="{{ url_for('web.static', filename='forms.js') }}"></script>
  {% block head %}{% endblock %}
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
