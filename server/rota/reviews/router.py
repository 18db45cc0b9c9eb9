from fastapi import APIRouter

from rota.reports.router import router as reports_router

router = APIRouter(tags=["reviews"])
router.include_router(reports_router)
