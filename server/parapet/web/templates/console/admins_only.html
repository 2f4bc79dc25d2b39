{% extends "public.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block title %}Admins only{% endblock %}

{% block content %}
{{ ui.empty_state("lock", "The console is for admins", "Your projects and reports are in the Parapet app on your phone.", heading="h1") }}
{{ forms.sign_out("Use another account", none, class="button primary") }}
<p class="footnote">Signed in as {{ user.email }}</p>
{% endblock %}
