{% extends "base.html" %}
{% from "parts.html" import band %}
{% block title %}{{ policy.title }}{% endblock %}
{% block main %}
<div class="card">
  {{ band() }}
  <div class="body">
    <h1>{{ policy.title }}</h1>
    <p>{{ policy.summary }}</p>
  </div>
</div>
{% for section in policy.sections %}
<section class="card body">
  <h2>{{ section.heading }}</h2>
  <ul>{% for point in section.points %}<li>{{ point }}</li>{% endfor %}</ul>
</section>
{% endfor %}
{% if support_contact %}
<section class="card body">
  <h2>{{ strings.support }}</h2>
  <p><bdi>{{ support_contact }}</bdi></p>
</section>
{% endif %}
{% endblock %}
