{% extends "public.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Delete your account{% endblock %}

{% block content %}
<h1 class="title">Delete your Parapet account</h1>
<div class="card">
  <div class="card-section">
    <h2>What is erased</h2>
    <p class="secondary">Your name, e-mail address and password. You're signed out everywhere, and work that hasn't left your phone never reaches your organisation.</p>
  </div>
  <div class="card-section">
    <h2>What your organisation keeps</h2>
    <p class="secondary">Your reports, photos, voice notes and comments, under the name “Former user”.</p>
  </div>
  <div class="card-section">
    <h2>If you're the only admin</h2>
    <p class="secondary">Make someone else an admin first, or nobody can manage your organisation's users and projects.</p>
  </div>
</div>
{% call forms.post() %}
  {{ forms.field(form.email, autofocus=form.errors | length > 0) }}
  <button class="button primary">E-mail me a code</button>
{% endcall %}
<p class="footnote">Nothing is deleted until you enter the code.</p>
{% endblock %}
