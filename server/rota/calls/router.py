from fastapi import APIRouter

from rota.bookings.router import router as bookings_router

router = APIRouter(tags=["calls"])
router.include_router(bookings_router)
