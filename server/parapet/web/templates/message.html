{% extends "public.html" %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ message.title }}{% endblock %}

{% block content %}{{ ui.empty_state(*message, heading="h1") }}{% endblock %}
