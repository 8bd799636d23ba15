/** Doctors, teeth, eyes, medicine, care and grooming. */
export const HEALTH = `
doctor, physician, gp, clinic, medical centre, medical center, medical practice, family medicine, primary care, health centre, 医院, クリニック, 病院, 診療所, 内科, family practice, medical group, health center, internal medicine (doc, 医者, いしゃ, おいしゃさん, びょういん, かかりつけ, ないか, pcp, quack, 主治医, お医者さん, しんりょうしょ, しゅじい) > patient, surgery, 診察, 受診, 診療, 来院, md, nhs, mychart, physical exam, 院長
hospital, medical center, infirmary, 病院, 医療センター (びょういん, いりょうせんたー) > outpatient, ward, patient, clinic, 外来, 入院, クリニック, 医院
doctors appointment, office visit, consultation, 診察, 受診, 診療 (通院, しんさつ, じゅしん, つういん, doctor visit, gp appointment, see the doctor, 診てもら, しんりょう) > patient, clinic, 再診, 初診, 外来, 来院, physician, surgery, medical, 医院, クリニック
inpatient, hospital stay, 入院, hospital admission (hospitalised, hospitalized, にゅういん, admission) > ward, discharge, 病棟, 面会, 退院
discharge, 退院 (out of hospital, たいいん) > aftercare
surgery, 手術 (op, しゅじゅつ, オペ, operation) > procedure, surgeon, anaesthetic, anesthesia, pre op, 麻酔, 術後, arthroscopy, day case, post op, 執刀
emergency room, emergency department, urgent care, 救急, 急患 (er, a and e, casualty, きゅうきゅう, きゅうかん) > ambulance, out of hours, 夜間診療
specialist, 専門医 (consultant, せんもんい) > referral, outpatient, 紹介状
referral, 紹介状 (しょうかいじょう) > specialist, 診療情報
telehealth, video consultation, virtual visit, telemedicine, オンライン診療 (online doctor, おんらいんしんりょう)
dentist, dental, dentistry, 歯科, デンタル, 歯医者 (はいしゃ, しか, 歯医者さん, dentists) > hygienist, teeth, oral, 虫歯, 歯石, 口腔, dds, dmd, tooth, orthodontic, 歯周
tooth, dental, teeth, 歯 (toothache, 歯痛, しつう) > dentist, crown, molar, 歯科, 虫歯, gum, hygienist, orthodontic
teeth cleaning, hygienist, scale and polish, dental cleaning, dental hygiene, 歯石, 歯のクリーニング (しせき, dental checkup, teeth cleaned, 歯の掃除, 歯の検診) > prophylaxis, dental, 歯科, 定期検診, prophy, hygiene, periodontal, スケーリング, 歯周
filling, cavity, tooth decay, 虫歯, むし歯, 詰め物 (むしば, つめもの, tooth fixed) > dental, composite, root canal, 歯科, restoration, amalgam
crown, root canal, 被せ物, 根管治療, 差し歯 (銀歯, かぶせもの, こんかんちりょう, さしば, ぎんば, 歯の神経) > dental, endodontic, 歯科, セラミック, porcelain, 補綴
gum disease, periodontal, periodontist, 歯周病, 歯肉炎 (gums, 歯茎, はぐき, ししゅうびょう)
fluoride, フッ素, シーラント > sealants, 歯科
wisdom tooth, extraction, 親知らず, 抜歯 (tooth out, おやしらず, ばっし) > oral surgery, 口腔外科
braces, orthodontist, orthodontic, aligner, 矯正, 歯列矯正 (ortho, きょうせい, 歯並び, しれつきょうせい) > retainer, マウスピース, invisalign, archwire, bracket, インビザライン, ワイヤー
denture, false teeth, 入れ歯, 義歯 (いれば) > implant, インプラント
checkup, check up, health check, physical exam, annual physical, wellness visit, 健康診断, 健診, 検診, 人間ドック, wellness exam, annual exam, health assessment (physical, medical, けんしん, けんこうしんだん, yearly physical, ドック, にんげんどっく) > examination, screening, 問診, 受診, 特定健診, 定期健診
screening, 検診, がん検診, bowel screening, fit kit, cologuard (cancer check, けんしん, がんけんしん, poo test, poop test) > mammogram, cervical, bowel, 精密検査
mammogram, breast screening, マンモグラフィ, 乳がん検診 (マンモ, にゅうがんけんしん)
smear, pap test, cervical screening, 子宮頸がん, 子宮がん検診 (しきゅうけいがん, しきゅうがんけんしん) > hpv, 婦人科
colonoscopy, endoscopy, gastroscopy, 内視鏡, 胃カメラ, 大腸カメラ (いかめら, scope, 胃の検査, 大腸検査, ないしきょう, だいちょうかめら, だいちょうけんさ) > bowel prep, gastroenterology, バリウム, 消化器, polyp, sedation, 下剤, 上部消化管
blood test, blood work, bloodwork, lab work, blood draw, 血液検査, 採血, blood sample, blood panel (bloods, labs, さいけつ, 血の検査, けつえきけんさ) > pathology, phlebotomy, lab results, cholesterol, laboratory, cbc, lipid, a1c, metabolic panel, ferritin, labcorp, quest diagnostics
test results, lab results, 検査結果, 健診結果 (けんさけっか, けんしんけっか, labs back, bloods back, 検査の結果, 健診の結果, 健康診断の結果) > patient portal, pathology, 判定, 再検査, reference range, 所見, 基準値
x ray, xray, radiology, レントゲン, x線 > 放射線
scan, mri, ultrasound, 超音波, 画像検査 (sonogram, エコー, imaging, ct, cat scan, ちょうおんぱ, がぞうけんさ) > radiology, diagnostic imaging, dexa, 放射線
medicine, medication, prescription, 処方, お薬, 医薬品, 薬 (meds, pills, drugs, tablets, script, rx, くすり, 薬代, しょほうせん, pill, ointment, 飲み薬, 塗り薬, 目薬, 処方箋, しょほう, おくすり, いやくひん, くすりだい, のみぐすり, ぬりぐすり, めぐすり) > pharmacy, refill, dose, 薬局, 調剤, 服用, mg, capsule, dispensed, pharmacist, chemist, 錠剤, 軟膏, 点眼
pharmacy, chemist, drugstore, 薬局, ドラッグストア, 調剤 (drug store, やっきょく, 薬屋, ちょうざい, くすりや) > prescription, pharmacist, 処方, rx, refill, dispensary, cvs, walgreens, 薬剤師, お薬
refill, repeat prescription, リフィル (more pills, more tablets) > pharmacy, medication, rx, prescription
blood pressure medication, lisinopril, amlodipine, losartan, ramipril, 降圧 (blood pressure pills, blood pressure tablets, blood pressure meds, bp meds, 血圧の薬) > アムロジピン
statin, atorvastatin, rosuvastatin, simvastatin, lipitor (cholesterol pills, cholesterol meds, cholesterol tablets, cholesterol medication)
thyroid, levothyroxine, thyroxine, synthroid, 甲状腺 (こうじょうせん) > tsh, endocrinology
antidepressant, sertraline, fluoxetine, escitalopram, citalopram, 抗うつ (anxiety meds, ssri, こううつ)
antihistamine, cetirizine, loratadine, fexofenadine, 抗ヒスタミン, 抗アレルギー (allergy pills, allergy meds, allergy medicine, 花粉症の薬, こうひすたみん, こうあれるぎー) > zyrtec, claritin, アレグラ
epipen, epinephrine, auto injector, エピペン > anaphylaxis
birth control, contraception, contraceptive, 低用量ピル (ピル, ていようりょうぴる) > iud
heartburn, reflux, omeprazole, antacid, 胃薬, 逆流性 (indigestion, いぐすり, ぎゃくりゅうせい)
eye drops, 点眼, 目薬 (てんがん, めぐすり)
vaccine, vaccination, immunisation, immunization, booster, jab, 予防接種, ワクチン, 接種, 注射 (shot, vax, injection, needle, ちゅうしゃ, よぼうせっしゅ, vaccinated, jag) > dose, 予診票, tdap, mmr, hpv, tetanus, 混合
flu shot, flu jab, flu vaccine, flu vaccination, influenza vaccine, flu clinic, インフルエンザワクチン, インフルエンザ予防接種 (flu needle, インフルの注射) > influenza
flu, influenza, インフルエンザ (インフル) > vaccine, 予防接種, 学級閉鎖
covid, coronavirus, コロナ > pcr, antigen, 抗原
sick, ill, unwell, illness, 病気, 体調不良 (poorly, crook, びょうき, 具合, 体調, たいちょうふりょう, ぐあい, たいちょう) > fever, symptoms, 発熱, 風邪, strep, infection, virus, 感染
strep, conjunctivitis, hand foot and mouth, 溶連菌, 手足口病, 感染症 (pink eye, bug going round, 流行, ようれんきん, てあしぐちびょう, かんせんしょう) > outbreak, 出席停止
follow up visit, follow up appointment, 再診, 再検査, 精密検査, 経過観察 (recheck, retest, さいしん, さいけんさ, せいみつけんさ, けいかかんさつ)
patient portal, mychart, patient access (health portal)
fever, high temperature, 発熱 (熱, ねつ, はつねつ) > 体温
cough, common cold, sore throat, 風邪 (cold, 咳, かぜ, せき) > fever, 発熱
stomach bug, gastro, norovirus, 胃腸炎 (tummy bug, いちょうえん, ノロ) > vomiting, diarrhoea, diarrhea, 嘔吐
head lice, nits, lice, アタマジラミ (シラミ)
allergy, allergic, allergen, アレルギー > antihistamine, anaphylaxis, nut free, 除去食
hay fever, hayfever, pollen, 花粉症, 花粉 (かふんしょう, かふん) > antihistamine, allergy, 耳鼻
asthma, inhaler, 喘息, ぜんそく, 吸入 (puffer, きゅうにゅう) > respiratory, albuterol, salbutamol, ventolin
diabetes, blood sugar, glucose, 糖尿病, 血糖 (とうにょうびょう) > insulin, a1c, hba1c, metformin, ozempic
blood pressure, hypertension, 血圧 (bp, けつあつ) > lisinopril, amlodipine, losartan, ramipril, 降圧
cholesterol, lipid, コレステロール, 脂質 > statin, ldl, atorvastatin, rosuvastatin
cardiologist, cardiology, cardiac, 循環器, 心臓 (heart, heart doctor, じゅんかんき, しんぞう) > ecg, ekg, 心電図, echocardiogram, holter, stress test
dermatologist, dermatology, skin clinic, skin check, 皮膚科, 皮フ科 (skin, skin doctor, ひふか, derm, mole check, 肌, 皮膚, はだ, ひふ) > mole, eczema, rash, acne, 湿疹, アトピー, biopsy, lesion, melanoma
ent, ear nose and throat, otolaryngology, 耳鼻科, 耳鼻咽喉科 (ear doctor, じびか, ear, tonsils, 耳, 鼻, じびいんこうか, みみ) > sinus, 中耳炎, tonsillectomy, grommets
hearing test, audiologist, audiology, hearing aid, 補聴器, 聴力 (hearing, ほちょうき, ちょうりょく) > audiogram
vitamin d, iron levels, anaemia, anemia, 貧血 (low iron, ひんけつ) > ferritin, hemoglobin, haemoglobin, ヘモグロビン
arthritis, rheumatology, rheumatologist, リウマチ, 関節炎
dementia, alzheimers, memory clinic, 認知症, もの忘れ (にんちしょう)
adhd, autism, 発達障害, 発達相談 (asd) > developmental, neuropsych
ear infection, otitis, 中耳炎 (earache, ちゅうじえん)
eczema, dermatitis, rash, 湿疹, アトピー (しっしん, かゆみ, itchy) > dermatology, 皮膚科
stitches, sutures, 抜糸 > wound
休診, 臨時休診, 休診日, surgery closed, clinic closed (病院休み, 病院の休み, きゅうしん)
診察券, patient number, patient id, nhs number, medical record number (mrn, しんさつけん)
optician, optometrist, optometry, eye test, eye exam, sight test, eye care, ophthalmologist, 眼科, 視力検査, eye examination, vision exam, vision center (eye doctor, eye, 目医者, めいしゃ, がんか, eyes, eyesight, eye check, eye appointment, 目, 目の検査, しりょくけんさ) > vision, optical, lenses, 視力, 眼底, specsavers, retinal, dilation, glaucoma, アイクリニック, 緑内障
glasses, spectacles, eyeglasses, eyewear, 眼鏡, メガネ (specs, readers, 老眼鏡, ろうがんきょう, めがね屋, メガネ屋, 眼鏡屋, メガネ代) > frames, lenses, optician, optical, varifocal, レンズ, フレーム, bifocal, specsavers, jins, zoff, 遠近両用
contact lens, コンタクトレンズ, コンタクト (contacts) > optical, 眼科, ワンデー, acuvue, toric, アキュビュー
cataract, 白内障 (はくないしょう) > ophthalmology, 眼科
paediatrician, pediatrician, pediatrics, paediatric, 小児科, こどもクリニック (kids doctor, しょうにか) > well child, 乳幼児健診
gynaecologist, gynecologist, obgyn, ob gyn, womens health, 婦人科, 産婦人科, レディースクリニック (gyno, ふじんか, さんふじんか) > obstetrics
pregnancy, pregnant, antenatal, prenatal, maternity, 妊娠, 妊婦, マタニティ (にんしん, にんぷ, baby scan) > midwife, due date, ultrasound, 母子手帳, 産院, 助産, obstetric, trimester, 妊婦健診
fertility, ivf, 不妊治療, 体外受精 (妊活, ふにんちりょう, たいがいじゅせい, にんかつ) > embryo, 採卵
orthopaedic, orthopedic, 整形外科, orthopedist, orthopaedics (bone doctor, せいけいげか, ortho) > fracture, knee, hip, 骨折, shoulder, sports medicine, 関節
knee, 膝関節, ひざ (膝, ひざかんせつ) > orthopaedic, orthopedic, meniscus, acl, physiotherapy, physical therapy, 整形外科
shoulder, rotator cuff, 五十肩 (肩, ごじゅうかた) > orthopaedic, orthopedic, physiotherapy, 整形外科
fracture, broken bone, 骨折 (broken arm, broken leg, broken wrist, こっせつ) > orthopaedic, orthopedic, ギプス
physio, physiotherapy, physiotherapist, physical therapy, rehab, rehabilitation, リハビリ, 理学療法, physical therapist (pt, りがくりょうほう, physical therapist appointment, リハビリ代) > exercises, 整形外科, 整骨, dpt, musculoskeletal, msk
chiropractor, chiropractic, osteopath, 整体, 整骨院, 接骨院, カイロプラクティック (chiro, せいたい, せいこついん, せっこついん) > adjustment, spinal, 施術, 骨盤
back pain, bad back, lower back, 腰痛, ぎっくり腰 (腰, ようつう, ぎっくりごし, こし) > physio, lumbar, chiropractic, 整体, 整形外科
injury, injured, 怪我, 負傷 (hurt, ケガ, ふしょう) > sprain, fracture, first aid, 骨折, 捻挫
massage, マッサージ, もみほぐし (肩こり, マッサージ代) > spa, remedial, deep tissue, 施術, 整体, リラクゼーション, myotherapy
acupuncture, 鍼灸, はり治療 (鍼, しんきゅう, はりちりょう) > 施術
podiatrist, podiatry, chiropodist, フットケア (foot doctor) > orthotics
therapist, therapy, counselling, counseling, counsellor, counselor, psychologist, カウンセリング, 心療内科, psychotherapy, psychiatrist (shrink, mental health, メンタル, しんりょうないか) > psychiatry, behavioral health, 精神科, cbt, lcsw, 臨床心理
speech therapy, speech pathologist, 言語聴覚, 療育 (げんごちょうかく, りょういく) > occupational therapy
dietitian, nutritionist, 栄養士, 栄養指導 (diet, ダイエット, えいようし, えいようしどう) > 保健指導
treatment, 治療, 施術, 処置 (ちりょう, せじゅつ) > therapy
medical bill, patient statement, 医療費, 診療費, 治療費 (doctors bill, hospital bill, 病院代, いりょうひ, doctor bill, clinic bill, 診察代, 治療代, 歯医者代, 入院費, しんりょうひ, ちりょうひ, びょういんだい, しんさつだい, ちりょうだい, はいしゃだい, にゅういんひ) > copay, patient balance, explanation of benefits, 自己負担, 診療, patient responsibility, coinsurance, eob
explanation of benefits, eob > claim, patient responsibility
prior authorization, preauthorization, pre authorisation, pre approval, precertification (prior auth)
health insurance, health plan, medical insurance, health cover, health fund, 健康保険, 医療保険, 健保 (国保, けんこうほけん, private health, いりょうほけん, けんぽ, こくほ) > explanation of benefits, deductible, copay, 被保険者, medicare, medicaid, bupa, medibank, aetna, cigna, blue cross, ppo, hmo, hospital cover, 協会けんぽ
insurance card, member id card, 保険証, 資格確認書 (ほけんしょう, しかくかくにんしょ) > 被保険者証
sick note, doctors note, medical certificate, fit note, 診断書 (しんだんしょ) > 登園許可
blood donation, give blood, blood drive, donate blood, 献血 (けんけつ) > donor
care home, nursing home, aged care, assisted living, retirement village, 老人ホーム, 介護施設 (old peoples home, 特養, ろうじんほーむ, かいごしせつ, とくよう) > resident, 入居, 面会
carer, caregiver, home care, home help, 介護, ヘルパー (かいご) > care plan, respite, ケアマネ, デイサービス, 訪問介護, 要介護, 通所
デイサービス, 通所介護, ショートステイ, adult day care, respite care (デイ, つうしょかいご) > 送迎, ケアマネ
care manager, ケアマネージャー, ケアマネジャー, ケアマネ > ケアプラン, 要介護, 地域包括
wheelchair, mobility aid, 車椅子, 車いす (くるまいす) > accessible, 福祉用具
vitamins, supplement, サプリメント, サプリ, ビタミン > protein, プロテイン
haircut, hair cut, hairdresser, barber, hair salon, salon, 美容院, 美容室, ヘアサロン, 理容, 床屋, 散髪 (hair, びよういん, とこや, さんぱつ, 髪, 髪の毛, hairdressers, hair appointment, hair done, 散髪代, 美容院代, 髪切, カット予約, びようしつ, りよう, かみ, さんぱつだい, びよういんだい, かっとよやく) > stylist, blow dry, trim, カット, スタイリスト, サロン, barbershop, balayage, cut and colour, cut and color, ヘアー, パーマ, ホットペッパービューティー
hair colour, hair color, ヘアカラー, 白髪染め (hair dye, roots, highlights, しらがぞめ) > salon, balayage, カラー, 美容室
manicure, pedicure, nail salon, ネイル (nails, mani, pedi, nail appointment, ネイル代) > gel, ジェル, shellac, acrylics
eyelash, lash lift, まつげ, まつ毛, マツエク (lashes, まつパ)
facial, beautician, beauty salon, エステ, フェイシャル > spa, lashes, brows, まつげ
waxing, hair removal, 脱毛 (だつもう) > laser
baby checkup, well child, well baby, health visitor, 乳幼児健診, 乳児健診, 歳児健診 (baby check, にゅうようじけんしん, にゅうじけんしん) > pediatrics, paediatric, 保健センター
urine test, urinalysis, 尿検査, 検尿, 検便 (urine sample, stool sample, にょうけんさ, けんにょう, けんべん) > specimen
絶食 (nil by mouth, ぜっしょく, fasting) > 空腹
questionnaire, intake form, medical history, 問診票, 予診票 (もんしんひょう, よしんひょう)
urologist, urology, 泌尿器 (ひにょうき) > prostate, bladder
neurologist, neurology, 神経内科, 脳神経 (migraine, headache, 頭痛, しんけいないか, のうしんけい, ずつう)
sleep study, sleep clinic, sleep apnea, sleep apnoea, 無呼吸 (snoring, insomnia, いびき, 不眠, むこきゅう, ふみん) > cpap
oncology, oncologist, cancer, 腫瘍 (癌, chemo) > biopsy, chemotherapy, 抗がん剤
shingles, zoster, 帯状疱疹 (たいじょうほうしん) > vaccine
chickenpox, chicken pox, varicella, 水ぼうそう, 水痘 (水疱瘡, みずぼうそう)
measles, mmr, 麻しん, 麻疹 (はしか, ましん) > 風しん
painkiller, pain relief, ibuprofen, paracetamol, acetaminophen, 痛み止め, 鎮痛 (いたみどめ, ちんつう) > tylenol, advil, naproxen, panadol, nurofen, ロキソニン, カロナール
antibiotic, 抗生物質, 抗生剤 (こうせいぶっしつ, こうせいざい) > amoxicillin, penicillin, doxycycline, cephalexin, 抗菌
whitening, ホワイトニング > dental, 歯科
mouthguard, mouth guard, night guard, retainer, マウスピース
visiting hours, 面会, お見舞い (見舞, おみまい, めんかい, みまい) > ward, 病棟
first aid, cpr, 応急手当, 救命 (おうきゅうてあて, きゅうめい) > aed
`;
