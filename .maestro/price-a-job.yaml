# The total follows a tap and a drag on a slider, whose gestures run as worklets.
appId: app.quoin
---
- runFlow: subflows/start-new-job.yaml

# The middle of the track is 250 copies.
- tapOn:
    id: quantity-slider
- assertVisible:
    id: price-total
    text: '\D+28\.75'

# Where the swipe ends depends on the screen's width. Any end gives a total above 100.
- swipe:
    from:
      id: quantity-slider
    direction: RIGHT
- assertVisible:
    id: price-total
    text: '\D+[\d,]{3,}\.\d\d'
