{% macro band() %}
<svg class="band" height="28" aria-hidden="true"><pattern id="diamond" width="28" height="28" patternUnits="userSpaceOnUse" fill="currentColor"><path d="M14 1 27 14 14 27 1 14z" fill="none" stroke="currentColor" stroke-width="1.2"/><path d="M14 9l5 5-5 5-5-5zM0 0h3L0 3zM28 0h-3l3 3zM0 28h3l-3-3zM28 28h-3l3-3z"/></pattern><rect width="100%" height="28" fill="url(#diamond)"/></svg>
{% endmacro %}

{% macro fact(label, value) %}
{% if value %}<div><dt>{{ label }}</dt><dd><bdi>{{ value }}</bdi></dd></div>{% endif %}
{% endmacro %}

{% macro app_buttons(path) %}
<a class="button primary" href="dareecha://{{ path }}">{{ strings.open_in_app }}</a>
{% if download_url %}<a class="button" href="{{ download_url }}">{{ strings.download }}</a>{% endif %}
{% endmacro %}
