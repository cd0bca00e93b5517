from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from dareecha.models import Base


class SearchTerm(Base):
    """A word of some approved opportunity. Misspelled query words are corrected to these."""

    __tablename__ = "search_terms"
    __table_args__ = (
        Index(None, "term", postgresql_using="gin", postgresql_ops={"term": "gin_trgm_ops"}),
    )

    # The "C" collation lets prefix comparisons use the primary key.
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
