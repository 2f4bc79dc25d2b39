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
  <main class="panel stack {% block panel_class %}{% endblock %}">
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
    {% block footer %}<p class="footnote"><a href="{{ url_for('web.privacy.show_policy') }}">Privacy policy</a></p>{% endblock %}
  </main>
</div>
{% endblock %}
