{% extends "base.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% import "report_link/macros.html" as parts %}
{% set layout_stylesheets = ["public.css"] %}
{% set record = document.record %}

{% block title %}{{ document.project.name }} · {{ document.title }}{% endblock %}

{% block body %}
<header class="top-bar">
  <div class="row spread">
    <div class="row">{{ ui.logo(32) }}<strong>Parapet</strong></div>
    {{ forms.sign_out("Sign out", link.path) }}
  </div>
</header>
<main class="report">
  <header class="cover">
    {% if document.uploaded_photo_ids %}<img src="{{ parts.image_url(document.uploaded_photo_ids[0], 'preview') }}" alt="">{% endif %}
    <div>
      <h1>{{ document.project.name }}</h1>
      <p>{{ [document.title, document.date | date, document.author_name] | join_parts }}</p>
    </div>
  </header>

  <div class="report-actions card padded stack">
    <a class="button primary" href="{{ url_for('web.files.download_pdf', report_id=record.id) }}">{{ ui.icon("download") }}Download PDF</a>
    {{ parts.open_in_app(link, "") }}
    {{ parts.qr_figure(qr_code) }}
  </div>

  <div class="stack">
    {% if document.view.isBeingRevised %}
    {{ ui.banner("This report is being revised. You're reading the last submitted version.", "warning") }}
    {% endif %}
    {% if document.pending_photo_count %}
    {{ ui.banner("%d of %s still uploading." % (document.pending_photo_count, document.photo_numbers | length | count_of("photo")), "info") }}
    {% endif %}
    {% if document.missing_photo_ids %}
    {{ ui.banner(document.missing_photo_notice | join(" "), "warning") }}
    {% endif %}

    {% if link.target_ids.photo in document.uploaded_photo_ids %}
    <section class="card padded stack">
      <h2>Shared photo</h2>
      <img class="shared-photo" src="{{ parts.image_url(link.target_ids.photo, 'stamped') }}" alt="Photo {{ document.photo_numbers[link.target_ids.photo] }} of the report">
    </section>
    {% endif %}
    {% for finding in document.findings %}
    {% if finding.id == link.target_ids.finding %}
    <section class="card padded stack">
      <h2>Shared finding</h2>
      {{ parts.finding_details(document, finding, loop.index) }}
    </section>
    {% endif %}
    {% endfor %}

    <section class="card padded stack">
      <div class="row spread">
        <h2>{{ summary.heading }}</h2>
        {{ ui.report_state(record.state, document.view.isBeingRevised) }}
      </div>
      <dl class="stats">
        {% for figure in summary.figures %}
        <div {% if figure.severity %}class="tone-{{ parts.SEVERITY_TONES[figure.severity] }}"{% endif %}>
          <dt>{{ figure.label }}</dt>
          <dd>{{ figure.value }}</dd>
        </div>
        {% endfor %}
      </dl>
      {% if summary.text %}<p class="multiline">{{ summary.text }}</p>{% endif %}
      {{ parts.thumbnails(document, record.photoIds) }}
    </section>

    {% if document.findings %}
    <h2>Findings</h2>
    <section class="card">
      {% for finding in document.findings %}
      <div class="card-section">{{ parts.finding_details(document, finding, loop.index) }}</div>
      {% endfor %}
    </section>
    {% endif %}

    <section class="card padded stack">
      <h2>Details</h2>
      {{ ui.facts([
        ("Site", document.project.siteAddressLabel),
        ("Membrane", LABELS.membraneType.get(record.get("membraneType"))),
        ("Claim number", record.get("claimNumber")),
        ("Prepared by", document.org_name),
        ("Version", document.revision_label),
      ]) }}
      <div class="button-group">
        {%- if document.report_type == "takeoff" -%}
        <a class="button" href="{{ url_for('web.files.download_takeoff', report_id=record.id) }}">{{ ui.icon("download") }}Spreadsheet</a>
        {%- endif %}
        {%- if document.uploaded_photo_ids -%}
        <a class="button" href="{{ url_for('web.files.download_photos', report_id=record.id) }}">{{ ui.icon("download") }}Original photos</a>
        {%- endif -%}
      </div>
    </section>
    {{ ui.store_links() }}
    <p class="footnote">Signed in as {{ user.email }}</p>
  </div>
</main>
{% endblock %}
