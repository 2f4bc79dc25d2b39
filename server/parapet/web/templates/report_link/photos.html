{% import "macros/ui.html" as ui %}

{% macro image_url(photo, size) %}{{ url_for("web.files.download_image", media_id=photo.id, size=size, **kwargs) }}{% endmacro %}

{% macro overlay_drawing(overlay) %}
<svg class="photo-overlay" viewBox="0 0 {{ overlay.width }} {{ overlay.height }}" stroke-width="{{ overlay.stroke_width }}">
  {% if overlay.region %}
  {% for class in ["region-halo", "region"] %}
  <rect class="{{ class }}" x="{{ overlay.region.x * overlay.width }}" y="{{ overlay.region.y * overlay.height }}" width="{{ overlay.region.w * overlay.width }}" height="{{ overlay.region.h * overlay.height }}"/>
  {% endfor %}
  {% endif %}
  {% for color, path_data in overlay.paths %}<path d="{{ path_data }}" stroke="{{ color }}"/>{% endfor %}
  {% for color, layout in overlay.texts %}<text x="{{ layout.x }}" y="{{ layout.y }}" font-size="{{ layout.font_size }}" fill="{{ color }}">{{ layout.text }}</text>{% endfor %}
</svg>
{% endmacro %}

{% macro photo_figure(photo, document) %}
<figure class="photo" data-photo-id="{{ photo.id }}">
  {% if photo.absence %}
  <div class="photo-frame">
    {% if photo.record and photo.record.hasThumbnail and not photo.record.isFileMissing %}
    <img src="{{ image_url(photo, 'provisional') }}" class="rotation-{{ photo.record.rotationDeg }}" loading="lazy" alt="{{ photo.title }}">
    {% endif %}
    {{ ui.badge(photo.absence) }}
  </div>
  {% else %}
  {% set overlay = build_photo_overlay(photo) %}
  <a class="photo-frame" href="{{ image_url(photo, 'stamped', report=document and document.record.id) }}" data-preview-url="{{ image_url(photo, 'preview') }}">
    <img src="{{ image_url(photo, 'print') }}" class="rotation-{{ photo.record.rotationDeg }}" loading="lazy" alt="{{ photo.title }}">
    {% if overlay %}{{ overlay_drawing(overlay) }}{% endif %}
  </a>
  {% endif %}
  <figcaption>
    {% if photo.badge %}{{ ui.badge(photo.badge.text, photo.badge.tone) }}{% endif %}
    <p class="small"><strong>{{ photo.title }}</strong> <span class="secondary">{{ photo.caption }}</span></p>
    {% for line in photo.stamp %}<p class="caption">{{ line }}</p> {% endfor %}
  </figcaption>
</figure>
{% endmacro %}

{% macro cover_picture(cover) %}
<div class="cover-picture">
  <img src="{{ image_url(cover.photo, 'preview') }}" class="rotation-{{ cover.photo.record.rotationDeg }}" alt="">
  {{ ui.badge(cover.label) }}
</div>
{% endmacro %}

{# photo-viewer.js fills it with a copy of a photo's figure. #}
{% macro viewer_dialog() %}
<dialog class="viewer" aria-label="Photo viewer">
  <header class="row">
    <p class="viewer-position" aria-live="polite"></p>
    <a class="button plain viewer-download">{{ ui.icon("download") }}Save</a>
    <button class="button plain" data-closes-viewer aria-label="Close" autofocus>{{ ui.icon("close") }}</button>
  </header>
  <div class="viewer-stage"></div>
  <button class="button viewer-step" data-step="-1" aria-label="Previous photo">{{ ui.icon("back") }}</button>
  <button class="button viewer-step" data-step="1" aria-label="Next photo">{{ ui.icon("forward") }}</button>
</dialog>
{% endmacro %}
