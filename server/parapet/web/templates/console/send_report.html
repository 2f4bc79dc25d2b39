{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% from "macros/viewers.html" import status_card %}

{% block title %}Send to…{% endblock %}
{% block description %}{{ [report.project.name, report | report_title] | join_parts }}{% endblock %}
{% block action %}<a class="button" href="/r/{{ report.id }}">{{ ui.icon("document") }}View report</a>{% endblock %}

{% block content %}
<div class="columns">
  {% call forms.post(class="card padded stack") %}
    {{ form.idempotency_key }}
    {{ forms.field(form.email, autofocus=true, autocomplete="off") }}
    {{ forms.field(form.name, autocomplete="off") }}
    {{ forms.field(form.message, rows=3) }}
    {{ ui.banner(
      "They can read every submitted %s of %s, past and future, with its photos and comments, and the roof plan. Internal comments stay hidden. "
      "Someone who already has an account keeps their role and access, and joins this project."
      % (LABELS.reportType[report.report_type] | lower, report.project.name), "info") }}
    {{ forms.actions("Send link", "/r/%s" % report.id) }}
  {% endcall %}
  {{ status_card(statuses) }}
</div>
{% endblock %}
