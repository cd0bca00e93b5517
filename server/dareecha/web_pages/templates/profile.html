{% extends "base.html" %}
{% from "parts.html" import app_buttons, band, fact with context %}
{% set labels = strings.profile %}
{% block title %}@{{ profile.handle }}{% endblock %}
{% block head %}
<meta name="robots" content="noindex,nofollow">
{# Chat apps keep previews, so a preview holds nothing that its owner can later make private. #}
<meta property="og:title" content="@{{ profile.handle }} · {{ labels.title }}">
<meta property="og:image" content="{{ base_url }}/logo.png">
{% endblock %}
{% block main %}
<div class="card identity">
  {{ band() }}
  <div class="body">
    <div>
      <h1><bdi>{{ profile.display_name or "@" ~ profile.handle }}</bdi></h1>
      {% if profile.display_name %}<p><bdi>@{{ profile.handle }}</bdi></p>{% endif %}
    </div>
    <p>{{ labels.title }}<br><bdi class="code">{{ profile.public_code }}</bdi></p>
  </div>
</div>
{% if profile.city or profile.dob or profile.gender or profile.phone %}
<dl class="card facts">
  {{ fact(labels.city, profile.city | format_city(language)) }}
  {{ fact(labels.dob, profile.dob | format_date(language)) }}
  {{ fact(labels.gender, strings.genders.get(profile.gender)) }}
  {{ fact(labels.phone, profile.phone) }}
</dl>
{% endif %}
{% if profile.education %}
<section class="card body">
  <h2>{{ labels.education }}</h2>
  {% for entry in profile.education %}
  <div>
    <p><b>{{ strings.education_levels[entry.level] }}{% if entry.field %} · <bdi>{{ entry.field }}</bdi>{% endif %}</b></p>
    <p class="hint"><bdi>{{ entry.institution }}</bdi> · {{ entry.start_year }} – {{ entry.end_year or labels.present }}</p>
  </div>
  {% endfor %}
</section>
{% endif %}
{% if profile.interests %}
<section class="card body">
  <h2>{{ labels.interests }}</h2>
  <p>{% for interest in profile.interests %}<bdi class="badge">{{ strings.categories.get(interest, interest) }}</bdi> {% endfor %}</p>
</section>
{% endif %}
{% if profile.socials %}
<section class="card body">
  <h2>{{ labels.socials }}</h2>
  {# `platform` is omitted: it is user text, so it could name a site that the link does not open. #}
  {% for social in profile.socials %}
  <a class="button" href="{{ social.url }}" rel="nofollow ugc noopener" dir="ltr">{{ social.url }}</a>
  {% endfor %}
</section>
{% endif %}
{{ app_buttons("p/" ~ profile.public_code) }}
<p class="hint">{{ labels.notice }}</p>
{% endblock %}
