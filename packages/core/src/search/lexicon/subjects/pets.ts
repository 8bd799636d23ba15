/** Animals at home. */
export const PETS = `
vet, veterinarian, veterinary, animal hospital, animal clinic, pet hospital, pet clinic, 獣医, 動物病院, どうぶつ病院, 動物クリニック, ペットクリニック, アニマルクリニック (どうぶつびょういん, じゅうい, vets, 獣医さん, 犬の病院, 猫の病院, ペットの病院, dog doctor, どうぶつくりにっく) > booster, vaccination, flea, worming, microchip, rabies, 狂犬病, フィラリア, dvm, canine, feline, wellness exam, banfield, 動物医療, 犬猫
pet, ペット (animal, 動物) > dog, cat, veterinary, 犬, 猫
dog, puppy, canine, 犬, わんちゃん (pup, doggy, pooch, いぬ, わんこ, 愛犬, 子犬, あいけん, こいぬ) > pet, veterinary, rabies, kennel, ドッグ, 狂犬病, ペット, 動物病院, grooming, labrador, retriever, spaniel, terrier, poodle, dhpp, bordetella, heartworm, プードル, 柴犬, フィラリア, トリミング
cat, kitten, feline, 猫, ねこ (kitty, にゃんこ, 愛猫, 子猫, あいびょう, こねこ) > pet, veterinary, litter, キャット, ペット, 動物病院, fvrcp, cattery, tabby
rabbit, bunny, guinea pig, hamster, うさぎ, ハムスター > pet, 小動物
aquarium, fish tank, goldfish, 水槽, 金魚, 熱帯魚 (すいそう, きんぎょ, ねったいぎょ)
parrot, budgie, parakeet, インコ, 小鳥 (bird, 鳥, ことり)
horse, pony, equestrian, riding lesson, 乗馬 (馬, じょうば) > stables, farrier
rabies, 狂犬病 (きょうけんびょう) > vaccination, 予防注射, 注射済票
pet vaccination, booster, 混合ワクチン (dog shots, cat shots, dog jabs, cat jabs, puppy shots, dog vaccine, cat vaccine, 犬の注射, 猫の注射, 犬のワクチン, 猫のワクチン, こんごうわくちん) > rabies, distemper, bordetella, kennel cough, dhpp, fvrcp, 狂犬病, leptospirosis, parvo, c5, 予防注射
flea, ノミダニ, マダニ (ノミ, ダニ, tick) > parasite, 駆虫, 予防薬, nexgard, bravecto, frontline, simparica, ネクスガード
worming, deworming, wormer, heartworm, フィラリア, 駆虫 (worms, くちゅう) > parasite, 予防薬, heartgard, milbemax, drontal
neuter, spay, desex, castration, 去勢, 避妊手術 (snip, きょせい, fixed, spayed, 避妊, ひにんしゅじゅつ, ひにん) > veterinary, sterilisation
microchip, マイクロチップ (chip)
groomer, grooming, トリミング, トリマー, ペットサロン (dog wash, dog haircut, 犬の美容院, 犬のカット, dog bath, dog trim, トリミング代, とりみんぐだい) > nail trim, シャンプー, 爪切り, full groom, deshed
kennel, cattery, pet boarding, dog boarding, pet hotel, pet resort, ペットホテル (dog hotel, doggy daycare, dog stay, 犬を預け, 猫を預け) > boarding, お預かり, overnight stay
pet sitter, dog walker, dog sitter, cat sitter, dog walking, ペットシッター, 散歩代行 (散歩, さんぽだいこう, さんぽ)
dog training, puppy class, puppy school, obedience, しつけ教室 (しつけ, しつけきょうしつ) > トレーナー
pet food, dog food, cat food, kibble, ペットフード, ドッグフード, キャットフード (餌, えさ, カリカリ, 犬のごはん, 猫のごはん, 犬の餌, 猫の餌, エサ代, えさだい) > treats, 療法食, フード, purina, royal canin, chewy, ロイヤルカナン, ちゅーる
cat litter, litter, 猫砂, ペットシーツ (kitty litter, ねこすな)
leash, collar, harness, 首輪, ハーネス (リード, くびわ)
pet insurance, pet cover, ペット保険, どうぶつ保険 (dog insurance, cat insurance, 犬の保険, 猫の保険, ぺっとほけん, どうぶつほけん) > claim, veterinary, petplan, trupanion, アニコム, アイペット
dog licence, dog license, pet license, pet registration, dog registration, 鑑札, 犬の登録 (かんさつ)
animal shelter, humane society, animal rescue, adoption, 保護犬, 保護猫, 里親, 譲渡会 (shelter, rescue, ほごけん, ほごねこ, さとおや, じょうとかい) > foster
pet medication, flea treatment, 予防薬 (dog medicine, cat medicine, dog pills, 犬の薬, 猫の薬, よぼうやく) > heartworm, worming, veterinary, フィラリア, 動物病院
dog park, dog run, ドッグラン
breeder, ブリーダー > puppy, kitten
pet store, pet shop, pet supplies, ペットショップ, ペット用品 (ぺっとようひん)
`;
