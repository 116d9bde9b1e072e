03-030:
  articles:
    2942/3: 0c157b25803a64bb
    2942/6: 1bed265c9ed03255
    2942/7: 18f2554a539a9f55
    2942/8: 1c79cbec860ae4bc
  sheet: 1fc39f8b98510585
  solvedBy: [model-03a]
  item: 8c9cf6ccd6fc57ab
  readBy: model-03a
  readOn: 2027-01-08
03-031:
  articles:
    2942/27: ba9f52b857136345
    2709/47: 09ca6a0f35cdacb2
  sheet: c1c25765e4b7eb92
  solvedBy: [model-03a]
  item: 950fdb9753dc63c6
  readBy: model-03a
  readOn: 2027-01-08
03-032:
  articles:
    2942/14: 4f89a4c8c4bee000
  sheet: d745c4f810783c0e
  solvedBy: [model-03a]
  fault: 'A deciding step is uncited: that the meşruhatlı davetiye is the service which starts the period, and that the price action is before the asliye hukuk court (explanation, third why), comes from Kam. K. 10, not 14.'
03-033:
  articles:
    2942/23: 2a9113eda5701d20
  sheet: 3e7a1d62fc9bc240
  solvedBy: [model-03a]
  fault: 'The buy-back right is stated without the exception that the library facts steer around: under Kam. K. 23/5 it does not apply to takings for the purposes in 3/2, or where a special law excludes it.'
