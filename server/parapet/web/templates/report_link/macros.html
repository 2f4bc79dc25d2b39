{% import "macros/ui.html" as ui %}
{% set SEVERITY_TONES = {"high": "error", "medium": "warning", "low": "neutral"} %}

{% macro open_in_app(link, class) %}
<a class="button {{ class }}" href="{{ link.app_url }}">{{ ui.icon("phone") }}Open in Parapet</a>
{% endmacro %}

{% macro qr_figure(qr_code) %}
<figure class="qr-code">
  {{ qr_code }}
  <figcaption class="small">Scan to open it on your phone</figcaption>
</figure>
{% endmacro %}

{% macro image_url(photo_id, size) %}{{ url_for("web.files.download_image", media_id=photo_id, size=size) }}{% endmacro %}

{% macro thumbnails(document, photo_ids) %}
{% set uploaded_ids = photo_ids | select("in", document.uploaded_photo_ids) | list %}
{% set missing_ids = photo_ids | select("in", document.missing_photo_ids) | list %}
{% set pending_photos = document.photos.values() | selectattr("id", "in", photo_ids) | selectattr("hasThumbnail") | list %}
{% if uploaded_ids or pending_photos or missing_ids %}
<div class="thumbnails">
  {% for photo_id in uploaded_ids %}
  <a href="{{ image_url(photo_id, 'stamped') }}">
    <img src="{{ image_url(photo_id, 'thumbnail') }}" loading="lazy" alt="{{ document.photos[photo_id].caption or 'Photo %d' % document.photo_numbers[photo_id] }}">
  </a>
  {% endfor %}
  {% for photo in pending_photos %}
  <figure class="pending-photo">
    <img src="{{ image_url(photo.id, 'provisional') }}" loading="lazy" alt="{{ photo.caption or 'Photo %d' % document.photo_numbers[photo.id] }}">
    <figcaption>{{ ui.badge("Uploading") }}</figcaption>
  </figure>
  {% endfor %}
  {% for photo_id in missing_ids %}
  <p class="missing-photo secondary small">Photo {{ document.photo_numbers[photo_id] }}<br>{{ document.describe_absent_photo(photo_id) }}</p>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro finding_details(document, finding, number) %}
{% set tone = SEVERITY_TONES.get(finding.severity, "neutral") %}
<article class="stack tight">
  <header class="finding">
    <span class="finding-number tone-{{ tone }}">{{ number }}</span>
    <div>
      <div class="row spread">
        <h3>{{ finding | finding_title }}</h3>
        {% if finding.severity %}{{ ui.badge(LABELS.severity[finding.severity], tone) }}{% endif %}
      </div>
      <p class="secondary small">{{ [LABELS.category[finding.category], finding.roofSection, finding.qty and finding.qty | quantity(finding.unit)] | join_parts }}</p>
    </div>
  </header>
  {% if finding.source == "ai_accepted" %}<p>{{ ui.badge("AI suggestion, accepted by the inspector", "ai") }}</p>{% endif %}
  {% if finding.note %}<p class="multiline">{{ finding.note }}</p>{% endif %}
  {% if finding.recommendation %}<p class="small"><strong>Recommended:</strong> {{ finding.recommendation }}</p>{% endif %}
  {{ thumbnails(document, finding.photoIds) }}
</article>
{% endmacro %}
