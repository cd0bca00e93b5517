from dareecha.cli import cli

cli()
