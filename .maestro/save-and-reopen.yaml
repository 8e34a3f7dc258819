# A saved job survives a restart of the app.
appId: app.quoin
---
- runFlow: subflows/start-new-job.yaml
- tapOn:
    id: job-name-field
- inputText: Spring
- pressKey: Enter
- tapOn:
    id: quantity-field
- eraseText
- inputText: '1000'
- assertVisible:
    id: price-total
    text: '\D+85\.00'

# The keyboard is still open, and must not cover Save.
- tapOn:
    id: save-job-button
- assertVisible:
    id: job-row

- stopApp
- launchApp
- tapOn:
    id: job-row
- assertVisible:
    id: job-name-field
    text: Spring
- assertVisible:
    id: price-total
    text: '\D+85\.00'
