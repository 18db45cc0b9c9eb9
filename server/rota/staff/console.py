from fastapi import FastAPI

from rota.resources import Resources


def mount_staff_console(app: FastAPI, resources: Resources) -> None: ...
