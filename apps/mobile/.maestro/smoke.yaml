# Needs a release build in English, and a test account: see docs/device.md.
appId: app.mailsearch.mobile
name: Ask, set up a mailbox and pull to refresh
---
- launchApp:
    clearState: true
    clearKeychain: true

# Ask about the sample mail, and open the source.
- tapOn: Try sample mail
- extendedWaitUntil:
    visible: 12 messages.*
    timeout: 20000
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn:
          id: gear
      - tapOn:
          id: ai-answers
      - back
- tapOn:
    id: query
- inputText: When do I sign the parking contract?
- pressKey: Enter
- extendedWaitUntil:
    visible:
      id: answer-(card|note)
    timeout: 25000
# The starred source, or the top result on a phone without the model.
- tapOn:
    id: (source-chip|result-row)
    index: 0
- assertVisible:
    id: message-body
- scrollUntilVisible:
    element: parking-contract.pdf
    direction: UP
- tapOn:
    id: back
- assertVisible: .*When do I sign the parking contract.*
- tapOn: Clear the question
- hideKeyboard

# Set up a mailbox from the gear, and import it.
- tapOn:
    id: gear
- tapOn:
    id: add-mailbox
- tapOn:
    id: field-email
- inputText: ${MAIL_ADDRESS}
- tapOn:
    id: next
- scrollUntilVisible:
    element:
      id: field-password
- tapOn:
    id: field-password
- inputText: ${MAIL_PASSWORD}
# With the keyboard still open, which must not cover this button.
- tapOn:
    id: import-mail
- extendedWaitUntil:
    visible: .* messages · updated .*
    timeout: 180000

# Pull to refresh.
- swipe:
    start: 50%, 35%
    end: 50%, 85%
- extendedWaitUntil:
    visible: Up to date
    timeout: 30000
