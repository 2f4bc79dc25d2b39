{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}

{% block title %}Credits{% endblock %}
{% block description %}AI analysis costs 1 credit a photo. A failed analysis is refunded.{% endblock %}

{% block content %}
<div class="card padded credit-summary">
  <section>
    <h2 class="field-label">Balance</h2>
    <p class="balance">{{ balance | number }}</p>
  </section>
  {% call forms.post(url_for(".manage_credits"), class="field-row") %}
    {{ form.idempotency_key }}
    {{ forms.field(form.amount, inputmode="numeric", autocomplete="off") }}
    {{ forms.field(form.note, autocomplete="off") }}
    <button class="button primary">Add credits</button>
  {% endcall %}
</div>
{% call(entry) lists.table(
  page, "Search user, project or note", ["Entry", "By", "When"], numeric_columns=["Credits"],
  empty=("sparkles", "No credits yet", "Add credits so that inspectors can check photos with AI."),
) %}
  {% set job = entry.analysis_job %}
  <td>{{ lists.summary(kind_labels[entry.kind], [job.project.name, job.photo_ids | length | count_of("photo")] | join_parts if job else entry.note) }}</td>
  <td>{{ entry.user.display_name if entry.user else "Server operator" }}</td>
  <td>{{ lists.timestamp(entry.created_at) }}</td>
  <td class="numeric"><strong class="amount {{ 'tone-success' if entry.amount > 0 }}">{{ "+" if entry.amount > 0 else "−" }}{{ entry.amount | abs | number }}</strong></td>
{% endcall %}
{% endblock %}
