06-070:
  articles:
    6098/583: 1a47c4ce719289e5
  sheet: 84c72f9de70a0261
  solvedBy: [model-08a]
  item: 54e24929097eb0f0
  readBy: model-08a
  readOn: 2027-01-08
06-071:
  articles:
    6098/584: 993dc9aef508e9fa
    6098/603: 543030804b55e7b0
  sheet: e9ff1544d61f45db
  solvedBy: [model-08a]
  item: ddb732dd21319f8b
  readBy: model-08a
  readOn: 2027-01-08
06-072:
  articles:
    6098/586: ac9f15ce6f923769
    6098/585: f54cb9c935ddc855
  sheet: 8fec87d01d90eff5
  solvedBy: [model-08a]
  item: 4f7822ae9da3a82a
  readBy: model-08a
  readOn: 2027-01-08
06-073:
  articles:
    6098/387: f7cd159d780a18cf
    6098/89: 9ba6396dbfb4831a
    6098/12: ef9f11944a581efb
  sheet: e551e5942b56edff
  solvedBy: [model-08a]
  item: cf63e59fa444cd21
  readBy: model-08a
  readOn: 2027-01-08
06-074:
  articles:
    6098/383: ff855887fb664398
    6098/384: 087b87cf4378acbf
  sheet: f32300f19be61a55
  solvedBy: [model-08a]
  item: d0732a37cdc2f939
  readBy: model-08a
  readOn: 2027-01-08
06-d35:
  articles:
    6098/598: 7a42e2b179a05c07
  item: cf7e50f59888ffbe
  readBy: model-08b
  readOn: 2027-01-08
06-d36:
  articles:
    6098/601: 986223ba798b6270
  item: 0eda0ad252b14bef
  readBy: model-08b
  readOn: 2027-01-08
06-d37:
  articles:
    6098/392: dc6e9e92cf1c2658
  item: eaae3fdaaadd7ea3
  readBy: model-08b
  readOn: 2027-01-08
06-d38:
  articles:
    6098/389: 763bf6f3eb96186a
    6098/146: 487422584b8ed934
  item: 6406a8b79acdfc0b
  readBy: model-08b
  readOn: 2027-01-08
06-q29:
  articles:
    6098/583: 1a47c4ce719289e5
    6098/584: 993dc9aef508e9fa
    6098/585: f54cb9c935ddc855
    6098/586: ac9f15ce6f923769
    6098/598: 7a42e2b179a05c07
  item: 0bdc5a7b801fe7b4
  readBy: model-08b
  readOn: 2027-01-08
06-q30:
  articles:
    6098/379: 3af0f94043643d63
    6098/383: ff855887fb664398
    6098/384: 087b87cf4378acbf
    6098/385: 0d9cdfb908cd486b
    6098/386: cda99911ecfb5f50
    6098/387: f7cd159d780a18cf
    6098/392: dc6e9e92cf1c2658
  item: b46d43795ab268a7
  readBy: model-08b
  readOn: 2027-01-08
