/** Government, law, benefits and emergencies. */
export const OFFICIALDOM = `
council, city hall, town hall, municipal, borough, 市役所, 区役所, 役場, 役所, 自治体 (local authority, しやくしょ, くやくしょ, やくば, やくしょ) > county, 市民課, 窓口, shire
government, ministry, 政府, 行政 (govt, gov, federal, せいふ, ぎょうせい)
vote, election, ballot, polling, 選挙, 投票 (せんきょ, とうひょう, polling place, polling station, poll card, where to vote, 投票所, とうひょうじょ) > voter, electoral, 期日前, precinct, 投票所入場
voter registration, electoral roll, electoral register, 選挙人名簿 (register to vote, せんきょじんめいぼ)
postal vote, absentee ballot, mail ballot, early voting, 期日前投票, 不在者投票 (きじつまえとうひょう, ふざいしゃとうひょう)
jury, juror, jury duty, jury service, 裁判員 (court duty, さいばんいん) > summons, court, reporting instructions
tribunal, 裁判, 調停 (lawsuit, さいばん, court, ちょうてい) > hearing, summons, 訴訟, courthouse, 裁判所
lawyer, solicitor, attorney, law firm, barrister, 弁護士, 法律事務所 (べんごし, legal, ほうりつじむしょ) > counsel, llp, 司法書士, esq, conveyancing
notary, notarize, 公証, 司法書士, 行政書士 (しほうしょし, ぎょうせいしょし) > 登記
last will, testament, estate planning, 遺言 (my will, ゆいごん) > executor, beneficiary, power of attorney
inheritance, probate, 相続, 遺産 (estate, そうぞく, いさん) > executor, beneficiary
power of attorney, 委任状, 後見 (poa, proxy, いにんじょう)
divorce, 離婚 (りこん, separation) > custody, child support, 養育費
police, 警察, 交番 (cops, けいさつ, こうばん) > constable, incident number, sheriff
background check, police check, criminal record, dbs, working with children check, 犯罪経歴 (はんざいけいれき)
photo id, identification, proof of identity, 身分証, 本人確認書類 (id, みぶんしょう) > passport, 免許証
social security, national insurance, tax file number, ssn, 社会保険 (ni number, tfn, 社保, しゃかいほけん, しゃほ)
マイナンバー, 個人番号 (my number card, マイナ, マイナカード, マイナンバーカード, マイナ保険証, こじんばんごう, まいなほけんしょう) > 電子証明書, 交付, マイナポータル
residence certificate, proof of address, 住民票 (じゅうみんひょう) > 交付, 転入
birth certificate, 出生届, 出生証明 (しゅっしょうとどけ) > vital records, 戸籍
family register, 戸籍, 謄本, 抄本 (こせき, とうほん, しょうほん) > 本籍
marriage certificate, marriage license, 婚姻届, 入籍 (こんいんとどけ, にゅうせき) > registrar
印鑑証明, 印鑑登録, 実印 (いんかん, いんかんしょうめい, いんかんとうろく, じついん)
転入届, 転出届, 転居届, 住民異動 (転入, 転出, てんにゅうとどけ, てんしゅつとどけ, てんきょとどけ, じゅうみんいどう, てんにゅう, てんしゅつ) > 住民票
name change, deed poll, 名義変更, 氏名変更, 改姓 (めいぎ, めいぎへんこう, しめいへんこう)
residence permit, green card, permanent residence, work permit, immigration, 在留カード, 在留資格, 永住 (入管, ざいりゅうかーど, ざいりゅうしかく, えいじゅう) > visa, biometrics, 出入国
citizenship, naturalisation, naturalization, 国籍, 帰化 (こくせき)
embassy, consulate, 大使館, 領事館 (たいしかん, りょうじかん)
census, 国勢調査 (こくせいちょうさ)
benefit, welfare, 手当, 給付金, 給付 (てあて, きゅうふきん, allowance) > entitlement, eligible, 支給, centrelink, universal credit, dwp
child benefit, child tax credit, family tax benefit, childcare subsidy, child allowance, 児童手当 (子ども手当, 子供手当, じどうてあて, 子どもの手当, 子供の手当, ccs, こどもてあて) > 現況届, 子育て, 支給
医療証, 医療費助成, 受給者証 (子ども医療, マル乳, マル子, いりょうしょう, いりょうひじょせい, じゅきゅうしゃしょう, こどもいりょう)
dmv, dvla, motor vehicles, secretary of state, vicroads, service nsw, 運転免許センター, 運転免許試験場 (bmv, rmv, 免許センター, めんきょせんたー)
irs, hmrc, ato, tax office, internal revenue, 税務署, 国税庁 (ぜいむしょ, こくぜいちょう)
tsa precheck, global entry, trusted traveler, known traveler (precheck, ktn)
street cleaning, street sweeping, 道路清掃 (どうろせいそう) > no parking
地域清掃, 一斉清掃, 清掃活動, working bee, litter pick, cleanup day (町内の掃除, どぶ掃除, ちいきせいそう, いっせいせいそう, せいそうかつどう) > 町内会, 自治会
grant, subsidy, rebate, 補助金, 助成 (ほじょきん, 助成金, じょせいきん) > 交付決定
unemployment, jobseeker, 失業, 雇用保険 (dole, しつぎょう, こようほけん) > ハローワーク
disability, 障害者, 障がい (しょうがい) > accessibility, blue badge
planning permission, building permit, planning application, development application, 建築確認 (けんちくかくにん) > zoning
appeal, 不服, 異議申立 (ふふく, いぎもうしたて, objection)
petition, 署名活動, 請願 (しょめいかつどう, せいがん)
public meeting, public consultation, public hearing, 説明会 (せつめいかい)
annual general meeting, agm, annual meeting, 総会 (そうかい) > proxy, 議案, 委任状
committee, board meeting, 委員会, 理事会, 役員会 (役員, やくいん, いいんかい, りじかい, やくいんかい, 役員決め, 係, かかり) > 選出
community centre, community center, village hall, rec center, 公民館, 集会所, コミュニティセンター (こうみんかん, しゅうかいしょ, hall, 地区センター) > 会館
volunteer, ボランティア (help out, 手伝い) > helpers, 当番
当番, duty roster (my turn, とうばん) > rota, 担当
fire drill, evacuation drill, emergency drill, 避難訓練, 防災訓練, 消防訓練 (ひなんくんれん, ぼうさいくんれん, しょうぼうくんれん)
emergency, disaster, evacuation, 防災, 災害, 避難 (ぼうさい, ひなん, さいがい, 防災グッズ, 非常食, ひじょうしょく) > shelter, 安否確認, 備蓄, ハザードマップ
earthquake, 地震 (quake, じしん) > tsunami, 震度, 安否
storm, hurricane, typhoon, cyclone, severe weather, 台風, 暴風, 大雨 (たいふう, ぼうふう, おおあめ, bad weather, 大荒れ) > 警報, 悪天候
flood, 洪水, 浸水, 水害 (こうずい, しんすい, すいがい) > sandbags
fire, bushfire, wildfire, 火事, 火災 (かじ, かさい) > 消防
weather, forecast, 天気, 天候 (てんき, てんこう) > rain, 雨天
rain, wet weather, 雨天, 荒天 (rained out, rained off, 雨, あめ, うてん) > 順延
snow, blizzard, 大雪, 積雪 (雪, ゆき, おおゆき, せきせつ)
heatwave, heat wave, heatstroke, extreme heat, 熱中症, 猛暑 (ねっちゅうしょう, もうしょ)
不審者, suspicious person (ふしんしゃ, stranger) > 防犯, 声かけ
`;
