{% extends "site/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "site/macros.html" as site %}

{% block title %}Notifications{% endblock %}

{% block content %}
{{ site.heading("Notifications") }}
{% call forms.post(class="card padded stack site-form") %}
  {{ form.shown_values }}
  <p class="secondary">They come to the Parapet app if your phone gets its notifications, and otherwise to {{ g.user.email }}.</p>
  {% for toggle in toggles %}{{ forms.checkbox(toggle) }}{% endfor %}
  <button class="button primary">Save changes</button>
{% endcall %}
{% endblock %}
