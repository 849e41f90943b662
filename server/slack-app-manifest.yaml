# Replace whenabouts.example with the host of PUBLIC_URL. docs/channels.md has the steps.
display_information:
  name: Whenabouts
  description: Finds a time that suits everyone.
  background_color: '#2563eb'
features:
  app_home:
    home_tab_enabled: false
    messages_tab_enabled: true
    messages_tab_read_only_enabled: false
  bot_user:
    display_name: Whenabouts
    always_online: true
oauth_config:
  redirect_urls:
    - https://whenabouts.example/oauth/callback
  scopes:
    bot:
      - chat:write
      - im:history
      - im:write
      - users:read
settings:
  event_subscriptions:
    request_url: https://whenabouts.example/webhooks/slack
    bot_events:
      - app_uninstalled
      - message.im
      - tokens_revoked
  org_deploy_enabled: false
  socket_mode_enabled: false
  token_rotation_enabled: false
