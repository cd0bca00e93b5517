FROM python:3.11-slim

WORKDIR /srv/dareecha
COPY requirements.txt ./
RUN pip install --no-cache-dir -r requirements.txt
COPY pyproject.toml ./
COPY dareecha ./dareecha
RUN pip install --no-cache-dir --no-deps . \
    && useradd --system dareecha \
    && install -d -o dareecha /var/lib/dareecha/media

USER dareecha
ENV MEDIA_DIRECTORY=/var/lib/dareecha/media PYTHONUNBUFFERED=1
VOLUME /var/lib/dareecha/media
EXPOSE 8000
CMD ["uvicorn", "--factory", "dareecha.main:create_app", "--host", "0.0.0.0", "--ws-max-size", "4096"]
