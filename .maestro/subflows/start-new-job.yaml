# From a fresh install to the Calculator, with the metric sample prices.
# Their currency follows the device's region, so totals are matched without its symbol.
appId: app.quoin
---
- launchApp:
    clearState: true
- assertVisible: No jobs yet
- tapOn:
    id: create-price-list-button
- tapOn:
    id: metric-sample-button
- tapOn:
    id: save-price-list-button
- tapOn:
    id: new-job-button
- assertVisible:
    id: price-total
    text: '\D+17\.50'
