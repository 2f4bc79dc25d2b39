{% extends "site/layout.html" %}
{% import "macros/ui.html" as ui %}
{% from "macros/viewers.html" import status_card %}
{% import "report_link/blocks.html" as blocks %}
{% import "report_link/macros.html" as parts %}
{% import "report_link/photos.html" as photos %}
{% set report_id = document.record.id %}

{% macro download_link(label, endpoint, class="") %}
<a class="button {{ class }}" href="{{ url_for('web.files.' ~ endpoint, report_id=report_id, **kwargs) }}">{{ ui.icon("download") }}{{ label }}</a>
{% endmacro %}

{% block title %}{{ document.project.name }} · {{ document.title }}{% endblock %}

{% block head %}<script type="module" src="{{ url_for('web.static', filename='report.js') }}"></script>{% endblock %}

{% block main %}
<main class="site-main report stack"{{ {"data-finding-id": link.target_ids.finding, "data-shared-photo-id": link.target_ids.photo} | xmlattr }}>
  <header class="report-header">
    <div>
      <a class="report-project" href="/p/{{ document.project.id }}">{{ document.project.name }}</a>
      <h1 class="title">{{ ui.wrapped_parts([document.title, content.title if content.title != document.title else document.date | date] | join_parts) }}</h1>
      <p class="secondary small">{{ document.project.siteAddressLabel }}</p>
    </div>
    {{ parts.units_switch("/r/" ~ report_id, document.units) }}
    <a class="button comments-link" href="#comments">{{ comments | length | count_of("comment") }}</a>
    <div class="button-group">
      {{ parts.open_in_app(link, "") }}
      {{ download_link("Download PDF", "download_pdf", "primary", units=document.units) }}
    </div>
  </header>

  {% for notice in content.notices %}{{ ui.banner(notice.title ~ " " ~ notice.text, "warning") }}{% endfor %}
  {% if link.target_ids.finding and link.target_ids.finding not in document.findings | map(attribute="id") %}
  {{ ui.banner("The finding that was shared isn't in this version of the report.", "info") }}
  {% elif link.target_ids.photo and link.target_ids.photo not in document.photo_numbers %}
  {{ ui.banner("The photo that was shared isn't in this version of the report.", "info") }}
  {% endif %}

  <div class="report-columns">
    <div class="report-main">
      <section class="card report-details" aria-label="Details">
        {% if content.cover and content.cover.photo %}{{ photos.cover_picture(content.cover) }}{% endif %}
        {{ blocks.figure_list(content.facts, "fact-grid") }}
      </section>
      {% for section in content.sections if section.blocks[0] | kind != "Plan" %}
      {{ blocks.render_section(section, document, "opening" if loop.first else "") }}
      {% endfor %}
      {% if content.limitations %}<p class="caption">{{ content.limitations }}</p>{% endif %}
    </div>

    <aside class="report-aside">
      {% for section in content.sections if section.blocks[0] | kind == "Plan" %}
      {{ blocks.render_section(section, document, "opening") }}
      {% endfor %}
      {% if readers.is_staff and not document.is_draft %}
      {% call status_card(readers.statuses) %}
        {% if readers.can_send %}<a class="button" href="{{ url_for('web.console.reports.send_report', report_id=report_id) }}">Send to…</a>{% endif %}
      {% endcall %}
      {% endif %}
      {% include "report_link/comments.html" %}
    </aside>
  </div>

  <footer class="card padded report-footer">
    <div class="stack tight">
      {% if document.photo_numbers or document.report_type == "takeoff" %}<h2>More from this report</h2>{% endif %}
      {% if document.photo_numbers %}<p class="secondary small">The insurer's PDF adds an index of each photo's time, position and file hash.</p>{% endif %}
      <div class="button-group">
        {% if document.photo_numbers %}{{ download_link("PDF for the insurer", "download_pdf", audience="insurer", units=document.units) }}{% endif %}
        {% if document.uploaded_photo_ids %}{{ download_link("Original photos", "download_photos") }}{% endif %}
        {% if document.report_type == "takeoff" %}{{ download_link("Spreadsheet", "download_takeoff", units=document.units) }}{% endif %}
        {{ ui.store_links() }}
      </div>
      <p class="secondary small">Signed in as {{ user.email }}</p>
    </div>
    {{ parts.qr_figure(qr_code) }}
  </footer>
</main>
{{ photos.viewer_dialog() }}
{% endblock %}
