/** Government, law, benefits and emergencies. */
export const OFFICIALDOM = `
council, city hall, town hall, municipal, borough, 市役所, 区役所, 役場, 役所, 自治体 (local authority, しやくしょ, くやくしょ) > county, 市民課, 窓口
government, federal, ministry, 政府, 行政 (govt, gov)
vote, election, ballot, polling, 選挙, 投票 (せんきょ, とうひょう) > voter, electoral, 期日前
voter registration, electoral roll, electoral register, 選挙人名簿 (register to vote)
postal vote, absentee ballot, mail ballot, early voting, 期日前投票, 不在者投票
jury, juror, jury duty, jury service, 裁判員 > summons, court
court, tribunal, 裁判, 調停 (lawsuit, さいばん) > hearing, summons, 訴訟
lawyer, solicitor, attorney, law firm, legal, barrister, 弁護士, 法律事務所 (べんごし) > counsel, llp, 司法書士
notary, notarize, 公証, 司法書士, 行政書士 > 登記
last will, testament, estate planning, 遺言 (my will, ゆいごん) > executor, beneficiary, power of attorney
inheritance, probate, 相続, 遺産 (estate, そうぞく) > executor, beneficiary
power of attorney, 委任状, 後見 (poa, proxy, いにんじょう)
divorce, 離婚 (りこん, separation) > custody, child support, 養育費
police, 警察, 交番 (cops, けいさつ) > constable, incident number
background check, police check, criminal record, dbs, working with children check, 犯罪経歴
photo id, identification, proof of identity, 身分証, 本人確認書類 (id, みぶんしょう) > passport, 免許証
social security, national insurance, tax file number, ssn, 社会保険 (ni number, tfn, 社保)
マイナンバー, 個人番号 (my number card, マイナ, マイナカード) > 電子証明書, 交付
residence certificate, proof of address, 住民票 (じゅうみんひょう) > 交付, 転入
birth certificate, 出生届, 出生証明 > vital records, 戸籍
family register, 戸籍, 謄本, 抄本 (こせき) > 本籍
marriage certificate, marriage license, 婚姻届, 入籍 > registrar
印鑑証明, 印鑑登録, 実印 (いんかん)
転入届, 転出届, 転居届, 住民異動 (転入, 転出) > 住民票
name change, deed poll, 名義変更, 氏名変更, 改姓 (めいぎ)
residence permit, green card, permanent residence, work permit, immigration, 在留カード, 在留資格, 永住 (入管) > visa, biometrics, 出入国
citizenship, naturalisation, naturalization, 国籍, 帰化
embassy, consulate, 大使館, 領事館
census, 国勢調査
benefit, allowance, welfare, 手当, 給付金, 給付 (てあて, きゅうふきん) > entitlement, eligible, 支給
child benefit, child tax credit, family tax benefit, childcare subsidy, child allowance, 児童手当 (子ども手当, 子供手当, じどうてあて) > 現況届, 子育て
grant, subsidy, rebate, 補助金, 助成 (ほじょきん, 助成金) > 交付決定
unemployment, jobseeker, 失業, 雇用保険 (dole) > ハローワーク
disability, 障害者, 障がい > accessibility, blue badge
planning permission, building permit, planning application, development application, 建築確認 > zoning
appeal, objection, 不服, 異議申立
petition, 署名活動, 請願
public meeting, public consultation, public hearing, 説明会 (せつめいかい)
annual general meeting, agm, annual meeting, 総会 (そうかい) > proxy, 議案, 委任状
committee, board meeting, 委員会, 理事会, 役員会 (役員, やくいん)
community centre, community center, village hall, rec center, 公民館, 集会所, コミュニティセンター (こうみんかん)
volunteer, ボランティア (help out, 手伝い) > helpers, 当番
当番, duty roster (my turn, とうばん) > rota, 担当
fire drill, evacuation drill, emergency drill, 避難訓練, 防災訓練, 消防訓練 (ひなんくんれん)
emergency, disaster, evacuation, 防災, 災害, 避難 (ぼうさい, ひなん) > shelter, 安否確認, 備蓄
earthquake, 地震 (quake, じしん) > tsunami, 震度, 安否
storm, hurricane, typhoon, cyclone, severe weather, 台風, 暴風, 大雨 (たいふう) > 警報
flood, 洪水, 浸水, 水害 > sandbags
fire, bushfire, wildfire, 火事, 火災 (かじ) > 消防
weather, forecast, 天気, 天候 (てんき) > rain, 雨天
rain, wet weather, 雨天, 荒天 (rained out, rained off, 雨, あめ) > 順延
snow, blizzard, 大雪, 積雪 (雪, ゆき)
heatwave, heat wave, heatstroke, extreme heat, 熱中症, 猛暑
不審者, suspicious person (ふしんしゃ, stranger) > 防犯, 声かけ
`;
