{% extends "public.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% import "report_link/macros.html" as parts %}

{% block title %}Report not available{% endblock %}

{% block content %}
{{ ui.empty_state("document", "This report isn't available", "It may not have been uploaded yet, or your account may not have access to its project.", heading="h1") }}
<a class="button primary" href="{{ link.path }}">Try again</a>
<a class="button" href="/">Go to your projects</a>
{{ forms.sign_out("Use another account", link.path, class="button") }}
{{ parts.open_in_app(link, "plain") }}
<p class="footnote">Signed in as {{ user.email }}</p>
{% endblock %}
