{% extends "base.html" %}
{% from "parts.html" import app_buttons, band, fact with context %}
{% set labels = strings.opportunity %}
{% set state = strings.states.get(opportunity.availability) %}
{% set organizer = opportunity.organization.name if opportunity.organization else labels.community_post %}
{% set city = opportunity.city | format_city(language) %}
{% set deadline = opportunity.deadline | format_date(language) %}
{% block title %}{{ opportunity.title }}{% endblock %}
{% block head %}
<meta property="og:type" content="article">
<meta property="og:site_name" content="{{ strings.app_name }}">
<meta property="og:url" content="{{ base_url }}/o/{{ opportunity.id }}">
<meta property="og:title" content="{{ opportunity.title }}">
<meta property="og:description" content="{{ state.title ~ " · " if state else "" }}{{ organizer }} · {{ city }} · {{ labels.deadline }}: {{ deadline }}">
<meta property="og:image" content="{{ opportunity.thumbnail_url or base_url ~ "/logo.png" }}">
{% if state %}<meta name="robots" content="noindex">{% endif %}
{% endblock %}
{% block main %}
{% if state %}<p class="notice"><b>{{ state.title }}</b><br>{{ state.hint }}</p>{% endif %}
{% if is_government %}<p class="notice">{{ labels.government_notice }}</p>{% endif %}
<article class="card">
  {% if opportunity.image_url %}
  <a href="{{ opportunity.image_url }}"><img src="{{ opportunity.thumbnail_url }}" alt="{{ labels.image }}"></a>
  {% else %}
  {{ band() }}
  {% endif %}
  <div class="body">
    <p><span class="badge">{{ strings.categories[opportunity.category] }}</span></p>
    <h1 dir="auto">{{ opportunity.title }}</h1>
    <p>
      <bdi>{{ organizer }}</bdi>
      {% if opportunity.organization and opportunity.organization.verified %}<span class="badge">✓ {{ labels.verified }}</span>{% endif %}
    </p>
    <dl>
      {{ fact(labels.deadline, deadline) }}
      {{ fact(labels.city, city) }}
      {{ fact(labels.mode, strings.modes[opportunity.mode]) }}
      {{ fact(labels.start_date, opportunity.start_date | format_date(language)) }}
      {{ fact(labels.end_date, opportunity.end_date | format_date(language)) }}
    </dl>
    {{ app_buttons("o/" ~ opportunity.id) }}
  </div>
</article>
{% for name, text in texts.items() %}
<section class="card body">
  <h2>{{ labels[name] }}</h2>
  <p class="text" dir="auto">{{ text | truncate(max_text_length, end="…", leeway=0) }}</p>
</section>
{% endfor %}
{% if is_shortened %}<p class="hint">{{ labels.shortened }}</p>{% endif %}
{% if not state %}
<section class="card body">
  {% if opportunity.contact %}<dl>{{ fact(labels.contact, opportunity.contact) }}</dl>{% endif %}
  {% if opportunity.apply_url and opportunity.apply_url | length <= max_text_length %}
  <a class="button" href="{{ opportunity.apply_url }}" rel="nofollow ugc noopener">{{ labels.apply }} <bdi>{{ opportunity.apply_url | get_host }}</bdi></a>
  {% endif %}
  <p class="hint">{{ labels.safety }}</p>
</section>
{% endif %}
{% endblock %}
