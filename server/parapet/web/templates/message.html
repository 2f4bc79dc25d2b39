{% extends "public.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ message.title }}{% endblock %}

{% block content %}
{{ ui.empty_state(*message, heading="h1") }}
{% if request.path.startswith("/console") %}<a class="button" href="/console">Back to the console</a>{% elif not request.path.startswith("/delete-account") %}<a class="button" href="/">Go to your projects</a>{% endif %}
{% endblock %}
