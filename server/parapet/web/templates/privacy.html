{% extends "public.html" %}

{% block title %}Privacy policy{% endblock %}
{% block panel_class %}prose{% endblock %}
{% block footer %}{% endblock %}

{% block content %}
<h1 class="title">Privacy policy</h1>
<p class="secondary">Parapet is a work tool. An organisation creates your account and decides who sees its projects. Your data is stored on this server. It isn't sold, and Parapet has no advertising, analytics or tracking.</p>

<h2>What Parapet collects</h2>
<ul>
  <li><strong>Your account:</strong> name, work e-mail, role, projects and notification choices, your sessions, and the times of sign-in attempts. Passwords and codes are stored only as hashes.</li>
  <li><strong>Your work:</strong> reports, comments, roof plans, photos and voice notes with their transcripts, each with its author and time.</li>
  <li><strong>Location:</strong> the precise position and direction of each photo, the position stored in a photo that you import, and positions that you save for a project or a roof plan. The app also uses your position on the phone to list nearby roofs and guide you to a spot. It doesn't use your location in the background.</li>
  <li><strong>Project details:</strong> the customer, the site's address, access notes, and a site contact's name and phone number, as someone typed them. Parapet doesn't read your contacts.</li>
  <li><strong>Who opened a report:</strong> when a viewer first opened each revision of it. The organisation's staff can see this.</li>
  <li><strong>Admin activity:</strong> which admin changed a user, a project or a report, and who spent analysis credits.</li>
  <li><strong>A push token</strong> for your phone, if you allow notifications.</li>
  <li><strong>Problem reports that you send:</strong> your text, a screenshot if you add one, the phone's model, system and app versions, and the app's recent errors. That list names the kind and time of each error, holds none of your content, and otherwise stays on the phone.</li>
  <li><strong>Server logs:</strong> errors and, if the operator turns them on, the time, address requested and IP address of requests.</li>
</ul>
<p>The website sets one cookie, to sign you in and protect its forms. Face and fingerprint unlock is done by your phone, and Parapet never receives that data.</p>

<h2>Who receives it</h2>
<ul>
  <li><strong>People on your projects,</strong> according to their role, and the organisation's admins. A report link opens only for someone who is signed in and allowed to read it. A PDF or photo that someone shares goes wherever they send it.</li>
  <li><strong>The operator of this server</strong> and its hosting and e-mail providers. E-mails can contain report summaries and comments.</li>
  <li><strong>Apple or Google,</strong> which deliver push notifications. These can contain a project's name, a person's name and the start of a comment. Directions passes the site's position or address to your maps app.</li>
</ul>
<p>Voice notes are transcribed on your phone or on this server, and photos are analysed on this server. Neither is sent to Apple, Google or an AI service, or used to train a model.</p>

<h2>How long it is kept</h2>
<ul>
  <li>Projects, reports with their earlier revisions, deleted drafts, comments, voice notes, problem reports and the admin log don't expire. They are the organisation's records.</li>
  <li>A deleted photo's file is erased after {{ deleted_photo_days }} days, unless a report or a roof plan still uses it. Its caption, position and time remain.</li>
  <li>An unfinished upload is erased after {{ part_days }} days, and its thumbnail after {{ provisional_thumbnail_days }} days.</li>
  <li>Your phone holds copies for working offline, and keeps them out of iCloud and Google backups. Signing out erases them, unless some work hasn't reached the server yet. Once your account is deleted, the phone offers to share the files that never uploaded, then erases its copies. To find out, it sends the server the IDs of the accounts that were signed in on it. Temporary copies made for sharing or uploading can stay until the phone clears the app's cache.</li>
  <li>The operator decides how long backups and logs are kept.</li>
</ul>

<h2>Your choices</h2>
<p>You can withdraw the camera, location, microphone and notification permissions in your phone's settings.</p>
<p>You can delete your account in the app's Settings or <a href="{{ url_for('web.delete_account.request_deletion') }}">on this site</a>. That erases your name, e-mail, password, sessions, push tokens, inbox, the record of reports you opened, and the screenshots and phone details of your problem reports. The organisation keeps your reports, photos, voice notes, comments and the text of your problem reports, under the name “Former user”.</p>
<p>To get a copy of your data, correct it or ask about this policy, contact an admin of the organisation that invited you.</p>
{% endblock %}
