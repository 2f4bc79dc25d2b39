{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ report | report_title }}{% endblock %}
{% block description %}{{ [report.project.name, report.report_date and report.report_date | date, report.author.display_name] | join_parts }}{% endblock %}
{% block action %}
<div class="row wrap">
  {% if report.snapshot_number %}<a class="button primary" href="{{ url_for('.send_report', report_id=report.id) }}">Send to…</a>{% endif %}
  <a class="button" href="/r/{{ report.id }}">{{ ui.icon("document") }}View report</a>
</div>
{% endblock %}

{% block content %}
<div class="columns">
  <section class="card">
    <div class="card-section row spread"><h2>Revisions</h2>{{ ui.report_state(report.state, report.is_being_revised) }}</div>
    {% for snapshot in snapshots %}
    <div class="card-section row spread">
      {{ lists.summary("Revision %d" % snapshot.number, lists.timestamp(snapshot.created_at)) }}
      <a class="button" href="{{ url_for('web.files.download_pdf', report_id=report.id, snapshot=snapshot.number) }}" aria-label="PDF of revision {{ snapshot.number }}">{{ ui.icon("download") }}PDF</a>
    </div>
    {% else %}
    <p class="card-section secondary">This draft hasn't been submitted yet. Each submission is kept here as a revision.</p>
    {% endfor %}
  </section>
  {% if report.state != "draft" %}
  {% call forms.post(class="card padded stack") %}
    {{ form.shown_snapshot_number }}
    <h2>Reopen for changes</h2>
    <p class="secondary">The report becomes a draft again. Links that were sent keep showing revision {{ report.snapshot_number }} until it's resubmitted.</p>
    {{ forms.field(form.reason, rows=3) }}
    <button class="button">Reopen report</button>
  {% endcall %}
  {% elif report.is_being_revised %}
  <section class="card padded stack">
    <h2>Waiting for changes</h2>
    <p class="secondary">Its author or an admin can edit and resubmit it in the app. Until then, viewers see revision {{ report.snapshot_number }}.</p>
  </section>
  {% endif %}
</div>
{% endblock %}
