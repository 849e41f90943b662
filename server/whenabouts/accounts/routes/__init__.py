"""The routes of the accounts package, one module for each resource."""

from fastapi import APIRouter

from whenabouts.accounts.routes import account, auth, blocks, channels, oauth, photos, service

router = APIRouter()
for module in (auth, account, photos, service, channels, oauth, blocks):
    router.include_router(module.router)
