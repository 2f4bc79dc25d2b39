{% extends "base.html" %}
{% import "macros/ui.html" as ui %}
{% set layout_stylesheets = ["public.css"] %}

{% block body %}
<div class="split">
  <header class="hero">
    {{ ui.logo(64) }}
    <p class="hero-title">Parapet</p>
    <p class="hero-text">Inspections, daily reports and takeoffs for commercial roofs.</p>
    {% block hero %}{% endblock %}
  </header>
  <main class="panel stack">
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
